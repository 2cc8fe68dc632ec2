import { resetFileSystem, textByPath } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(resetFileSystem);

function offerFile(text) {
  textByPath.set('content://downloads/7', text);
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Ordino.gpx' }]);
}

test('copies the chosen document to a local file', async () => {
  offerFile('<gpx/>');

  const file = await documentPicker.pickFile();

  expect(await files.readText(file.path)).toBe('<gpx/>');
});

test('delivers an empty file with its name and size', async () => {
  offerFile('');

  expect(await documentPicker.pickFile()).toMatchObject({ name: 'Ordino.gpx', sizeBytes: 0 });
});

test('offers files of every type', async () => {
  offerFile('');

  await documentPicker.pickFile();

  expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: ['*/*'] });
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('rejects when the document cannot be read', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/offline', name: 'Ordino.gpx' }]);

  await expect(documentPicker.pickFile()).rejects.toThrow('ENOENT');
});
