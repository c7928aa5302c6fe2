import { DIRECTORIES, type FileService } from '../../services/files';

const MIME_TYPES = {
  csv: 'text/csv',
  gpx: 'application/gpx+xml',
  pdf: 'application/pdf',
  zip: 'application/zip',
};
/** Reserved in a file system or in a URI. */
const UNSAFE_CHARACTERS = /[^\w\u00c0-\uffff -]+/g;
const MAX_TITLE_LENGTH = 40;

export interface ExportFile {
  path: string;
  mimeType: string;
}

/** Names a file such as "Wakeline Trips 2027-06-12.csv", and deletes the previous export. */
export function prepareExportFile(
  files: FileService,
  title: string,
  dateText: string,
  extension: keyof typeof MIME_TYPES,
): ExportFile {
  files.deletePath(DIRECTORIES.exports);
  const safeTitle = Array.from(title.replace(UNSAFE_CHARACTERS, ' '))
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
  const name = `Wakeline ${safeTitle} ${dateText}`.replace(/\s+/g, ' ');
  return { path: `${DIRECTORIES.exports}/${name}.${extension}`, mimeType: MIME_TYPES[extension] };
}
