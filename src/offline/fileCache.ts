import * as v from 'valibot';

import type { FilePath, Services } from '../services';
import { createTaskQueue } from '../utils/taskQueue';
import type { CacheEntry } from './cacheEntries';
import { parseValue, serializeValue } from './storedFormat';

/** Bounds the downloads that are repeated when the app is killed during an update. */
const WRITES_PER_INDEX_SAVE = 25;

const INDEX_FORMAT = {
  schema: v.record(v.string(), v.object({ revision: v.string(), sizeBytes: v.number() })),
  migrations: [],
};

/** Keyed by file name. */
type CacheIndex = v.InferOutput<typeof INDEX_FORMAT.schema>;

export interface CacheWriter {
  /** Undefined when the entry is missing or damaged. */
  getRecord(fileName: string): CacheIndex[string] | undefined;
  writeEntry<Value>(entry: CacheEntry<Value>, value: Value, revision?: string): Promise<void>;
  removeAllExcept(fileNames: readonly string[]): Promise<void>;
}

type CacheUpdate<Result> = (writer: CacheWriter) => Promise<Result>;

export type FileCache = ReturnType<typeof createFileCache>;

/**
 * One account's copies of server data: a file per entry, and an index in key-value storage. The
 * files are in `documents`, because the system may empty `cache` while the rider has no signal.
 */
export function createFileCache(
  {
    files,
    keyValueStorage,
    crashReporter,
  }: Pick<Services, 'files' | 'keyValueStorage' | 'crashReporter'>,
  userId: string,
) {
  const directory: FilePath = `documents/offline/${userId}`;
  const indexKey = `offlineIndex:${userId}`;
  const enqueueTask = createTaskQueue();

  /** Resolves with undefined for a missing entry. A damaged one is removed, to be fetched again. */
  async function readEntry<Value>(entry: CacheEntry<Value>): Promise<Value | undefined> {
    const path: FilePath = `${directory}/${entry.fileName}`;
    if (!(await files.exists(path))) {
      return undefined;
    }
    try {
      return parseValue(entry.format, await files.readText(path));
    } catch (error) {
      crashReporter.captureError(error);
      await files.remove(path);
      return undefined;
    }
  }

  async function readIndex(): Promise<CacheIndex> {
    try {
      const text = await keyValueStorage.getItem(indexKey);
      return text === null ? {} : parseValue(INDEX_FORMAT, text);
    } catch (error) {
      crashReporter.captureError(error);
      return {};
    }
  }

  /** Omits each record whose file is missing or has another size. */
  async function readVerifiedIndex(): Promise<CacheIndex> {
    const [index, storedFiles] = await Promise.all([readIndex(), files.list(directory)]);
    const sizeByName = new Map(storedFiles.map(file => [file.name, file.sizeBytes]));
    return Object.fromEntries(
      Object.entries(index).filter(([name, record]) => sizeByName.get(name) === record.sizeBytes),
    );
  }

  async function runUpdate<Result>(update: CacheUpdate<Result>, signal?: AbortSignal) {
    if (signal?.aborted) {
      throw new Error('cache update was cancelled before it started');
    }
    const index = await readVerifiedIndex();
    const saveIndex = () => keyValueStorage.setItem(indexKey, serializeValue(INDEX_FORMAT, index));
    let writeCount = 0;

    const writer: CacheWriter = {
      getRecord: fileName => index[fileName],

      async writeEntry({ fileName, format }, value, revision = '') {
        const path: FilePath = `${directory}/${fileName}`;
        await files.writeText(path, serializeValue(format, value));
        index[fileName] = { revision, sizeBytes: await files.getSize(path) };
        writeCount += 1;
        if (writeCount % WRITES_PER_INDEX_SAVE === 0) {
          await saveIndex();
        }
      },

      async removeAllExcept(fileNames) {
        const retainedNames = new Set(fileNames);
        for (const { name, path } of await files.list(directory)) {
          if (!retainedNames.has(name)) {
            await files.remove(path);
            delete index[name];
          }
        }
      },
    };

    try {
      return await update(writer);
    } finally {
      await saveIndex();
    }
  }

  return {
    readEntry,

    /** Runs `update` after every earlier one. What it wrote before a failure is kept. */
    updateEntries: <Result>(update: CacheUpdate<Result>, signal?: AbortSignal) =>
      enqueueTask(() => runUpdate(update, signal)),

    /** Waits for running updates, so that none of them writes afterwards. */
    clear: () =>
      enqueueTask(async () => {
        await files.remove(directory);
        await keyValueStorage.removeItem(indexKey);
      }),
  };
}
