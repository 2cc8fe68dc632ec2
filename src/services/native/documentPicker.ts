import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import type { DocumentPicker } from '../files';
import { importExternalFile } from './files';

const UNNAMED_FILE_NAME = 'route.gpx';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    try {
      // Providers disagree on the type of a GPX file, so any filter would hide some.
      const [file] = await pick({ mode: 'import', type: [types.allFiles] });
      // The picker's own keepLocalCopy fails on an empty file, which has its own message.
      return await importExternalFile(file.uri, file.name ?? UNNAMED_FILE_NAME);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
