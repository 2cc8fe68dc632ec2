// @dr.pogodin/react-native-fs ships no mock. This one keeps the refusals of its native code.
const { dirname, basename } = require('node:path');
const { Platform } = require('react-native');

const textByPath = new Map();
const directories = new Set();

function resetFileSystem() {
  textByPath.clear();
  directories.clear();
  directories.add('/app/Caches').add('/app/My Documents');
}

function getText(path) {
  if (!textByPath.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return textByPath.get(path);
}

function createFile(path, text) {
  if (!directories.has(dirname(path))) {
    throw new Error(`ENOENT: ${dirname(path)}`);
  }
  if (Platform.OS === 'ios' && textByPath.has(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
  textByPath.set(path, text);
}

function describeEntry(path) {
  return {
    name: basename(path),
    size: textByPath.get(path)?.length ?? 0,
    mtime: new Date(1_000),
    isFile: () => textByPath.has(path),
  };
}

module.exports = {
  __esModule: true,
  textByPath,
  resetFileSystem,
  CachesDirectoryPath: '/app/Caches',
  DocumentDirectoryPath: '/app/My Documents',
  exists: async path => textByPath.has(path) || directories.has(path),
  mkdir: async path => directories.add(path),
  stat: async path => ({ size: getText(path).length }),
  readFile: async path => getText(path),
  writeFile: jest.fn(async (path, text) => createFile(path, text)),
  copyFile: async (source, destination) => createFile(destination, getText(source)),
  readDir: async directory =>
    [...directories, ...textByPath.keys()]
      .filter(path => dirname(path) === directory)
      .map(describeEntry),
  async moveFile(source, destination) {
    const sourcePath = source.replace('file://', '');
    createFile(destination, getText(sourcePath));
    textByPath.delete(sourcePath);
  },
  async unlink(removedPath) {
    if (!textByPath.delete(removedPath) && !directories.delete(removedPath)) {
      throw new Error(`ENOENT: ${removedPath}`);
    }
    [...textByPath.keys()]
      .filter(path => path.startsWith(`${removedPath}/`))
      .forEach(path => textByPath.delete(path));
  },
};
