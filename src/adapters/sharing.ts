import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PICKED_DIRECTORY } from './files';
import type { SharingService } from '../services/sharing';

/** In points, for iOS. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function pickFile(): Promise<string | null> {
  // No MIME filter, because most file providers know no type for GPX.
  const { result: pickedFile } = await File.pickFileAsync({});
  if (!pickedFile) return null;
  const cachedFile = new File(Paths.cache, PICKED_DIRECTORY, randomUUID());
  cachedFile.parentDirectory.create({ idempotent: true });
  // iOS returns a copy. Android returns the original, whose handle a garbage collection can close.
  await (Platform.OS === 'ios' ? pickedFile.move(cachedFile) : pickedFile.copy(cachedFile));
  return cachedFile.uri;
}

export const sharing: SharingService = {
  pickFile,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  printToPdf: async (html) => (await printToFileAsync({ html, margins: PAGE_MARGINS })).uri,
};
