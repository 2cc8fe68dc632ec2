import type { FileEntry, FilePath, Files, LocalFile, Share } from '../../../src/services';
import { sanitizeFileName } from '../../../src/services/files';

const MODIFIED_AT_HEADER = 'X-Modified-At-Ms';

/** The browser's Cache API stores bytes by key, atomically and across reloads. */
const store = await caches.open('files');

export const files: Files = {
  exists: async path => (await store.match(toKey(path))) !== undefined,
  readText: async path => (await readFile(path)).text(),
  writeText: writeFile,
  copy: async (sourcePath, destinationPath) =>
    writeFile(destinationPath, await readFile(sourcePath)),
  getSize: async path => (await readFile(path)).size,

  async list(directory) {
    const paths = await listPaths();
    return Promise.all(
      paths.filter(path => path === `${directory}/${getBaseName(path)}`).map(describeFile),
    );
  },

  async remove(removedPath) {
    const paths = (await listPaths()).filter(path => `${path}/`.startsWith(`${removedPath}/`));
    await Promise.all(paths.map(path => store.delete(toKey(path))));
  },

  // React Native percent-encodes the file name of a part.
  appendToForm: async (form, fieldName, { path, name }) =>
    form.append(fieldName, new File([await readFile(path)], encodeURIComponent(name))),
};

/** Downloads the file. */
export const share: Share = {
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new File([text], fileName, { type: mimeType }));
    link.download = sanitizeFileName(fileName);
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};

export async function importBrowserFile(file: File): Promise<LocalFile> {
  const path: FilePath = `cache/incoming/${crypto.randomUUID()}`;
  await writeFile(path, file);
  return { path, name: file.name, sizeBytes: file.size };
}

async function readFile(path: FilePath): Promise<File> {
  const response = await store.match(toKey(path));
  if (!response) {
    throw new Error(`file does not exist: path=${path}`);
  }
  const lastModified = Number(response.headers.get(MODIFIED_AT_HEADER));
  return new File([await response.blob()], getBaseName(path), { lastModified });
}

function writeFile(path: FilePath, content: string | File): Promise<void> {
  const headers = { [MODIFIED_AT_HEADER]: String(Date.now()) };
  return store.put(toKey(path), new Response(content, { headers }));
}

async function describeFile(path: FilePath): Promise<FileEntry> {
  const { name, size, lastModified } = await readFile(path);
  return { path, name, sizeBytes: size, modifiedAtMs: lastModified };
}

async function listPaths(): Promise<FilePath[]> {
  const requests = await store.keys();
  return requests.map(request => decodeURIComponent(getBaseName(request.url)) as FilePath);
}

function toKey(path: FilePath): string {
  return `/${encodeURIComponent(path)}`;
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
