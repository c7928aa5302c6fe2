import {
  DIRECTORIES,
  type FileReader,
  type FileService,
  type FileWriter,
} from '../../services/files';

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

export type WriteText = (text: string) => void;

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

/** Leaves no partial file when `writeContent` fails or is cancelled. */
export async function writeFile(
  files: FileService,
  path: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = files.createWriter(path);
  try {
    await writeContent(writer).finally(writer.close);
  } catch (error) {
    files.deletePath(path);
    throw error;
  }
}

export function writeTextFile(
  files: FileService,
  path: string,
  writeContent: (writeText: WriteText) => Promise<void>,
): Promise<void> {
  const encoder = new TextEncoder();
  return writeFile(files, path, (writer) =>
    writeContent((text) => writer.write(encoder.encode(text))),
  );
}

export async function readFile<Result>(
  files: FileService,
  uri: string,
  readContent: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = files.openReader(uri);
  return readContent(reader).finally(reader.close);
}
