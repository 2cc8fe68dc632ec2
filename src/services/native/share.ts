import NativeShare from 'react-native-share';

import { sanitizeFileName, SHARED_DIRECTORY, type FilePath, type Share } from '../files';
import { files, toFileUrl } from './files';

export const share: Share = {
  async shareFile({ fileName, mimeType, text }) {
    // The library's Android FileProvider exposes the cache directory only. The file stays there,
    // because the receiving app may read it after the sheet has closed.
    const path: FilePath = `${SHARED_DIRECTORY}/${sanitizeFileName(fileName)}`;
    await files.writeText(path, text);
    const result = await NativeShare.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    return result.success;
  },
};
