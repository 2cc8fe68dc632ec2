import { resetFileSystem, textByPath, writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));

beforeEach(resetFileSystem);

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('writes into a directory that does not exist yet', async () => {
    await files.writeText('documents/routes/a.json', 'new');

    expect([...textByPath]).toEqual([['/app/My Documents/routes/a.json', 'new']]);
  });

  test('keeps the last of several concurrent writes', async () => {
    await Promise.all(['1', '2', '3'].map(text => files.writeText('cache/a.json', text)));

    expect(await files.readText('cache/a.json')).toBe('3');
  });

  test('keeps the old contents, and nothing else, when a write fails halfway', async () => {
    await files.writeText('cache/a.json', 'old');
    writeFile.mockImplementationOnce(async path => {
      textByPath.set(path, 'ne');
      throw new Error('ENOSPC');
    });

    await expect(files.writeText('cache/a.json', 'new')).rejects.toThrow('ENOSPC');

    expect([...textByPath]).toEqual([['/app/Caches/a.json', 'old']]);
  });

  test('copies over an existing file', async () => {
    await files.writeText('cache/a.gpx', 'new');
    await files.writeText('documents/a.gpx', 'old');

    await files.copy('cache/a.gpx', 'documents/a.gpx');

    expect(await files.readText('documents/a.gpx')).toBe('new');
  });
});

test('lists the files of a directory without its subdirectories', async () => {
  await files.writeText('cache/routes/a.json', 'abc');
  await files.writeText('cache/routes/old/b.json', '');

  expect(await files.list('cache/routes')).toEqual([
    { path: 'cache/routes/a.json', name: 'a.json', sizeBytes: 3, modifiedAtMs: 1_000 },
  ]);
});

test('lists nothing in a missing directory', async () => {
  expect(await files.list('cache/missing')).toEqual([]);
});

test('removes a directory with its files', async () => {
  await files.writeText('cache/routes/a.json', 'abc');

  await files.remove('cache/routes');

  expect(await files.exists('cache/routes/a.json')).toBe(false);
});

test('accepts the removal of a missing file', async () => {
  await expect(files.remove('cache/missing')).resolves.toBeUndefined();
});

test('uploads a file by its URL, so that its bytes are never decoded', async () => {
  const form = { append: jest.fn() };

  await files.appendToForm(form, 'file', { path: 'documents/1', name: 'Àngels.gpx' });

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///app/My%20Documents/1',
    name: 'Àngels.gpx',
    type: 'application/octet-stream',
  });
});
