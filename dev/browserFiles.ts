import { del, entries, set } from 'idb-keyval';

import type { FakeFiles } from '../test/fakes/fakeFiles';
import type { SharedFile } from '../test/fakes/fakeSharing';

/** Makes the in-memory files survive a reload, and gives them URLs that the browser can load. */
export async function persistFiles(files: FakeFiles): Promise<void> {
  const objectUrls = new WeakMap<Uint8Array, string>();
  files.createUri = (path) => {
    const bytes = files.contents.get(path);
    if (!bytes) return `missing:${path}`;
    const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrls.set(bytes, url);
    return url;
  };
  files.onChange = (path, bytes) => void (bytes ? set(path, bytes) : del(path));
  for (const [path, bytes] of await entries<string, Uint8Array>()) files.contents.set(path, bytes);
}

/** Opens the browser's file chooser. Resolves with the URI of a copy, or null on cancel. */
export async function chooseFile(files: FakeFiles, accept = ''): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? files.addTemporaryFile(new Uint8Array(await file.arrayBuffer())) : null;
}

export function downloadFile({ name, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()]));
  // A browser cannot print to a file unattended, so the PDF arrives as the HTML to print.
  Object.assign(document.createElement('a'), {
    href,
    download: name.replace(/\.pdf$/, '.html'),
  }).click();
}
