import type { FileService, FileWriter, FileReader } from '../../services/files';

export type WriteText = (text: string) => void;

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
