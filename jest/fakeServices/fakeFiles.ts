import type { FilePath, Files, LocalFile } from '../../src/services/files';

export interface FakeFiles extends Files {
  /** Stores a file as the picker or another app would deliver it. */
  addLocalFile(name: string, text: string): LocalFile;
}

export function createFakeFiles(): FakeFiles {
  const fileByPath = new Map<FilePath, { text: string; modifiedAtMs: number }>();

  function getText(path: FilePath): string {
    const file = fileByPath.get(path);
    if (!file) {
      throw new Error(`file does not exist: path=${path}`);
    }
    return file.text;
  }

  function setText(path: FilePath, text: string): void {
    fileByPath.set(path, { text, modifiedAtMs: Date.now() });
  }

  return {
    addLocalFile(name, text) {
      const path: FilePath = `cache/incoming/${name}`;
      setText(path, text);
      return { path, name, sizeBytes: text.length };
    },
    exists: async path => fileByPath.has(path),
    readText: async path => getText(path),
    writeText: async (path, text) => setText(path, text),
    copy: async (sourcePath, destinationPath) => setText(destinationPath, getText(sourcePath)),
    getSize: async path => getText(path).length,
    list: async directory =>
      [...fileByPath]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, { text, modifiedAtMs }]) => ({
          path,
          name: path.slice(directory.length + 1),
          sizeBytes: text.length,
          modifiedAtMs,
        })),
    async remove(removedPath) {
      [...fileByPath.keys()]
        .filter(path => `${path}/`.startsWith(`${removedPath}/`))
        .forEach(path => fileByPath.delete(path));
    },
    appendToForm: async (form, fieldName, file) => form.append(fieldName, getText(file.path)),
  };
}
