/** Every directory in which the app keeps users' files. */
export const DIRECTORIES = { photos: 'photos', exports: 'exports', staging: 'staging' };

export interface FileReader {
  sizeBytes: number;
  /** The result is shorter than `length` at the end of the file. */
  readAt: (offset: number, length: number) => Uint8Array;
  close: () => void;
}

export interface FileWriter {
  write: (bytes: Uint8Array) => void;
  close: () => void;
}

/**
 * A `path` is relative to the app's document directory, whose location can change with an update.
 * A `uri` is absolute and must not be stored.
 */
export interface FileService {
  getUri: (path: string) => string;
  exists: (path: string) => boolean;
  readBase64: (path: string) => Promise<string>;
  openReader: (uri: string) => FileReader;
  /** Creates missing directories and replaces an existing file. */
  createWriter: (path: string) => FileWriter;
  /** Creates missing directories and replaces an existing file. */
  moveFile: (uri: string, path: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` is missing. */
  deletePath: (path: string) => void;
  /** Deletes a file that a picker, the camera or the image resizer left in the cache. */
  deleteTemporaryFile: (uri: string) => void;
  deleteAllTemporaryFiles: () => void;
  /** Null when the phone does not say. */
  getFreeBytes: () => number | null;
}
