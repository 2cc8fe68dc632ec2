import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { createTaskQueue } from '../../utils/taskQueue';
import { INCOMING_DIRECTORY, type FilePath, type Files, type LocalFile } from '../files';

const FILE_URL_PREFIX = 'file://';

let uniqueNameCount = 0;
const enqueueTask = createTaskQueue();

export const files: Files = {
  exists: path => fs.exists(toAbsolutePath(path)),

  readText: path => fs.readFile(toAbsolutePath(path), 'utf8'),

  writeText: (path, text) =>
    writeAtomically(path, temporaryPath => fs.writeFile(temporaryPath, text, 'utf8')),

  copy: (sourcePath, destinationPath) =>
    writeAtomically(destinationPath, temporaryPath =>
      fs.copyFile(toAbsolutePath(sourcePath), temporaryPath),
    ),

  getSize: async path => (await fs.stat(toAbsolutePath(path))).size,

  async list(directory) {
    if (!(await files.exists(directory))) {
      return [];
    }
    const entries = await fs.readDir(toAbsolutePath(directory));
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size, mtime }) => ({
        path: `${directory}/${name}`,
        name,
        sizeBytes: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
  },

  async remove(path) {
    if (await files.exists(path)) {
      await fs.unlink(toAbsolutePath(path));
    }
  },

  // React Native streams a part that has a `uri` from disk, without decoding it.
  appendToForm: async (form, fieldName, { path, name }) =>
    form.append(fieldName, { uri: toFileUrl(path), name, type: 'application/octet-stream' }),
};

export function toFileUrl(path: FilePath): string {
  return FILE_URL_PREFIX + toAbsolutePath(path).split('/').map(encodeURIComponent).join('/');
}

/**
 * Takes a file from another app into the cache. `url` is a `content://` URL on Android, readable
 * only for a while, or the `file://` URL of a copy that iOS made for this app and never removes.
 */
export async function importExternalFile(url: string, name: string): Promise<LocalFile> {
  const path: FilePath = `${INCOMING_DIRECTORY}/${createUniqueName()}`;
  await writeAtomically(path, temporaryPath =>
    url.startsWith(FILE_URL_PREFIX)
      ? fs.moveFile(decodeURIComponent(url), temporaryPath)
      : fs.copyFile(url, temporaryPath),
  );
  return { path, name, sizeBytes: await files.getSize(path) };
}

async function writeAtomically(path: FilePath, write: (temporaryPath: string) => Promise<void>) {
  const temporaryPath: FilePath = `cache/${createUniqueName()}.tmp`;
  try {
    await write(toAbsolutePath(temporaryPath));
    // Replacing takes two steps on iOS, which concurrent writes to one path must not interleave.
    await enqueueTask(() => replaceFile(temporaryPath, path));
  } catch (error) {
    await files.remove(temporaryPath);
    throw error;
  }
}

async function replaceFile(sourcePath: FilePath, destinationPath: FilePath) {
  const absolutePath = toAbsolutePath(destinationPath);
  // Apple requires data that can be downloaded again to stay out of iCloud backups.
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  // Android renames over an existing file; iOS refuses to.
  if (Platform.OS === 'ios') {
    await files.remove(destinationPath);
  }
  await fs.moveFile(toAbsolutePath(sourcePath), absolutePath);
}

function toAbsolutePath(path: FilePath): string {
  const root = path.startsWith('cache/') ? fs.CachesDirectoryPath : fs.DocumentDirectoryPath;
  return root + path.slice(path.indexOf('/'));
}

function createUniqueName(): string {
  uniqueNameCount += 1;
  return `${Date.now()}-${uniqueNameCount}`;
}
