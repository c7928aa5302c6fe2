import { strFromU8 } from 'fflate';

import type { FileService } from '../../src/services/files';

export interface FakeFiles extends FileService {
  contents: Map<string, Uint8Array>;
  freeBytes: number;
  /** Stores a file as a picker or the camera would, and returns its URI. */
  addTemporaryFile: (bytes: Uint8Array) => string;
  createUri: (path: string) => string;
  findFile: (uri: string) => { path: string; bytes: Uint8Array };
  /** Runs before each write, and can throw to fail it. */
  onWrite: (() => void) | null;
  onChange?: (path: string, bytes: Uint8Array | null) => void;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFiles(): FakeFiles {
  const pathsByUri = new Map<string, string>();

  function setFile(path: string, bytes: Uint8Array | null): void {
    if (bytes) fake.contents.set(path, bytes);
    else fake.contents.delete(path);
    fake.onChange?.(path, bytes);
  }

  function findFile(uri: string): { path: string; bytes: Uint8Array } {
    const path = pathsByUri.get(uri) ?? '';
    const bytes = fake.contents.get(path);
    if (!bytes) throw new Error(`No file at uri ${uri}`);
    return { path, bytes };
  }

  const fake: FakeFiles = {
    contents: new Map(),
    freeBytes: 12.4e9,
    onWrite: null,
    createUri: (path) => `file:///documents/${path}`,
    getUri(path) {
      const uri = fake.createUri(path);
      pathsByUri.set(uri, path);
      return uri;
    },
    exists: (path) => fake.contents.has(path),
    findFile,
    readBase64: async (path) => btoa(strFromU8(findFile(fake.getUri(path)).bytes, true)),
    getFreeBytes: () => fake.freeBytes,
    addTemporaryFile(bytes) {
      const path = `tmp/${crypto.randomUUID()}`;
      setFile(path, bytes);
      return fake.getUri(path);
    },
    openReader(uri) {
      const { bytes } = findFile(uri);
      return {
        sizeBytes: bytes.length,
        readAt: (offset, length) => bytes.subarray(offset, offset + length),
        close: () => undefined,
      };
    },
    createWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        write(bytes) {
          fake.onWrite?.();
          chunks.push(bytes.slice());
        },
        close: () => setFile(path, concatenateChunks(chunks)),
      };
    },
    async moveFile(uri, path) {
      fake.onWrite?.();
      const source = findFile(uri);
      setFile(source.path, null);
      setFile(path, source.bytes);
    },
    deletePath(deletedPath) {
      for (const path of fake.contents.keys()) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) setFile(path, null);
      }
    },
    deleteTemporaryFile: (uri) => fake.deletePath(pathsByUri.get(uri) ?? uri),
    deleteAllTemporaryFiles: () => fake.deletePath('tmp'),
  };
  return fake;
}
