import * as v from 'valibot';

/**
 * A path below one of the app's two directories. The system may empty `cache`, never `documents`.
 * It is safe to persist, unlike an absolute path, which changes on iOS with each app update.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

/** Holds the files that other apps handed over. */
export const INCOMING_DIRECTORY = 'cache/incoming';

/** Holds the files that were passed to the share sheet. */
export const SHARED_DIRECTORY = 'cache/shared';

/** The app's own copy of a file that came from outside. It is in `cache`: copy it to keep it. */
export interface LocalFile {
  path: FilePath;
  /** The original file name, which may have no extension. */
  name: string;
  sizeBytes: number;
}

export const localFileSchema: v.GenericSchema<LocalFile> = v.object({
  path: v.custom<FilePath>(path => typeof path === 'string'),
  name: v.string(),
  sizeBytes: v.number(),
});

export interface FileEntry extends LocalFile {
  modifiedAtMs: number;
}

export interface Files {
  exists(path: FilePath): Promise<boolean>;
  /** Decodes the file as UTF-8. Rejects when it does not exist. */
  readText(path: FilePath): Promise<string>;
  /** Creates missing directories and replaces `path`. An interruption leaves no partial file. */
  writeText(path: FilePath, text: string): Promise<void>;
  /** Copies the exact bytes, with the same guarantees as `writeText`. */
  copy(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  getSize(path: FilePath): Promise<number>;
  /** Lists the files directly inside `directory`; none when it does not exist. */
  list(directory: FilePath): Promise<FileEntry[]>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  remove(path: FilePath): Promise<void>;
  /** Adds the file's exact bytes to a multipart body. */
  appendToForm(
    form: FormData,
    fieldName: string,
    file: Pick<LocalFile, 'path' | 'name'>,
  ): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. Rejects when the file cannot be read. */
  pickFile(): Promise<LocalFile | null>;
}

export interface SharedFile {
  /** With extension. Characters that file systems reject are replaced. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface Share {
  /** Opens the system share sheet. Resolves with false when the user dismisses it. */
  shareFile(file: SharedFile): Promise<boolean>;
}

export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\:*?"<>|%#]/g, '-');
}
