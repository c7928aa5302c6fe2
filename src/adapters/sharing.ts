import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../services/sharing';

/** In points, for iOS. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const sharing: SharingService = {
  // No MIME filter, because most file providers know no type for GPX.
  pickFile: async () => (await File.pickFileAsync({})).result?.uri ?? null,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  printToPdf: async (html) => (await printToFileAsync({ html, margins: PAGE_MARGINS })).uri,
};
