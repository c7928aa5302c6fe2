import type { FakeFiles } from './fakeFiles';
import type { SharingService } from '../../src/services/sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeSharing extends SharingService {
  /** What the user picks next; null cancels the picker. */
  pickedBytes: Uint8Array | null;
  lastSharedFile: SharedFile | null;
  onShare?: (file: SharedFile) => void;
}

/** Its "PDF" is the HTML that a phone would print. */
export function createFakeSharing(files: FakeFiles): FakeSharing {
  const fake: FakeSharing = {
    pickedBytes: null,
    lastSharedFile: null,
    pickFile: async () => fake.pickedBytes && files.addTemporaryFile(fake.pickedBytes),
    async shareFile(uri, mimeType) {
      const { path, bytes } = files.findFile(uri);
      fake.lastSharedFile = { name: path.split('/').at(-1) ?? path, mimeType, bytes };
      fake.onShare?.(fake.lastSharedFile);
    },
    printToPdf: async (html) => files.addTemporaryFile(new TextEncoder().encode(html)),
  };
  return fake;
}
