import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '../services/files';

export const PICKED_DIRECTORY = 'Picked';
/** The rest of the cache holds bundled assets that are in use. */
const TEMPORARY_DIRECTORIES = [
  PICKED_DIRECTORY,
  'Camera',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export const files: FileService = {
  getUri: (path) => new File(Paths.document, path).uri,
  exists: (path) => new File(Paths.document, path).exists,
  readBase64: (path) => new File(Paths.document, path).base64(),
  openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      readAt(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
  createWriter(path) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  async moveFile(uri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(destination, { overwrite: true });
  },
  deletePath(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  deleteTemporaryFile(uri) {
    // A file outside the cache is the user's original.
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
  deleteAllTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
  getFreeBytes: () => Paths.availableDiskSpace,
};
