import * as v from 'valibot';

import { i18n } from '../i18n';
import type { FileImport } from '../lib/imports';
import type { FileEntry, FilePath, Services } from '../services';
import { localFileSchema } from '../services/files';
import { createTaskQueue } from '../utils/taskQueue';
import { parseValue, serializeValue, type StoredFormat } from './storedFormat';

const RECORD_EXTENSION = '.json';
const COPY_EXTENSION = '.gpx';

export interface PendingImport extends FileImport {
  createdAtMs: number;
  /** Set once the server has the file, when only the analysis request is left. */
  routeId?: string;
  /** Why the file was not imported. A rejected import is not sent again by itself. */
  rejection?: { code: string; message: string };
}

const RECORD_FORMAT: StoredFormat<PendingImport> = {
  schema: v.object({
    idempotencyKey: v.string(),
    file: localFileSchema,
    bikeType: v.picklist(['road', 'gravel']),
    name: v.optional(v.string()),
    provisionalName: v.optional(v.string()),
    listId: v.optional(v.string()),
    createdAtMs: v.number(),
    routeId: v.optional(v.string()),
    rejection: v.optional(v.object({ code: v.string(), message: v.string() })),
  }),
  migrations: [],
};

export type ImportQueue = ReturnType<typeof createImportQueue>;

/**
 * The imports of `userId` that the server has not accepted yet. Each is a copy of the rider's file
 * and a record beside it, so damage to one record leaves the others readable.
 */
export function createImportQueue(
  { files, crashReporter }: Pick<Services, 'files' | 'crashReporter'>,
  userId: string,
) {
  const directory: FilePath = `documents/pending-imports/${userId}`;
  const enqueueTask = createTaskQueue();

  function getRecordPath({ idempotencyKey }: FileImport): FilePath {
    return `${directory}/${idempotencyKey}${RECORD_EXTENSION}`;
  }

  function hasImport(fileImport: FileImport): Promise<boolean> {
    return files.exists(getRecordPath(fileImport));
  }

  function writeRecord(record: PendingImport): Promise<void> {
    return files.writeText(getRecordPath(record), serializeValue(RECORD_FORMAT, record));
  }

  async function readRecords(): Promise<PendingImport[]> {
    const records: PendingImport[] = [];
    const storedFiles = await files.list(directory);
    for (const { path, name } of storedFiles.filter(file => file.name.endsWith(RECORD_EXTENSION))) {
      try {
        records.push(parseValue(RECORD_FORMAT, await files.readText(path)));
      } catch (error) {
        crashReporter.captureError(error);
        const idempotencyKey = name.slice(0, -RECORD_EXTENSION.length);
        const copy = storedFiles.find(file => file.name === idempotencyKey + COPY_EXTENSION);
        if (copy) {
          records.push(recoverImport(idempotencyKey, copy));
        }
      }
    }
    return records.sort((first, second) => first.createdAtMs - second.createdAtMs);
  }

  return {
    userId,
    hasImport,

    /** Oldest first. */
    listImports: () => enqueueTask(readRecords),

    /** Replaces the import that has the same `idempotencyKey`. */
    addImport: (fileImport: FileImport) =>
      enqueueTask(async () => {
        const path: FilePath = `${directory}/${fileImport.idempotencyKey}${COPY_EXTENSION}`;
        await files.copy(fileImport.file.path, path);
        const file = { ...fileImport.file, path };
        await writeRecord({ ...fileImport, file, createdAtMs: Date.now() });
      }),

    /** Has no effect on an import that was removed meanwhile. */
    updateImport: (pendingImport: PendingImport) =>
      enqueueTask(async () => {
        if (await hasImport(pendingImport)) {
          await writeRecord(pendingImport);
        }
      }),

    removeImport: (pendingImport: PendingImport) =>
      enqueueTask(async () => {
        await files.remove(getRecordPath(pendingImport));
        await files.remove(pendingImport.file.path);
      }),

    clear: () => enqueueTask(() => files.remove(directory)),
  };
}

/** Replaces a damaged record. It assumes a road bike, for which the most hazard types count. */
function recoverImport(
  idempotencyKey: string,
  { path, sizeBytes, modifiedAtMs }: FileEntry,
): PendingImport {
  return {
    idempotencyKey,
    file: { path, sizeBytes, name: i18n.t('library:pending.recoveredName') },
    bikeType: 'road',
    createdAtMs: modifiedAtMs,
    rejection: { code: 'record_damaged', message: i18n.t('library:pending.recordDamaged') },
  };
}

export function canRetryImport({ rejection }: PendingImport): boolean {
  return rejection?.code === 'library_full' || rejection?.code === 'record_damaged';
}

export function getImportName({ name, provisionalName, file }: PendingImport): string {
  return name ?? provisionalName ?? file.name;
}
