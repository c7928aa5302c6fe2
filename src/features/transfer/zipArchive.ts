import { buf as computeCrc32 } from 'crc-32';
import { inflateSync, strFromU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { formatFileSize } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import type { FileReader, FileWriter } from '../../services/files';
import { ExplainedError } from '../errors/describeError';

// The limits of ZIP without its 64-bit extension, which fflate does not write.
const MAX_ARCHIVE_BYTES = 4e9;
const MAX_ENTRY_COUNT = 65_535;
/** An entry is held in memory whole. */
const MAX_ENTRY_BYTES = 32e6;

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 65_535 };
const DIRECTORY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;

export interface ZipWriter {
  addEntry: (path: string, bytes: Uint8Array) => void;
  finishArchive: () => void;
}

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  /** Throws unless the content matches its checksum. */
  readBytes: () => Uint8Array;
}

export function createDamageError(message: string, options?: ErrorOptions): ExplainedError {
  return new ExplainedError(message, t('backup.errors.damaged'), options);
}

function assertEntrySize(path: string, sizeBytes: number): void {
  if (sizeBytes <= MAX_ENTRY_BYTES) return;
  throw new ExplainedError(
    `${path} has ${sizeBytes} bytes, expected at most ${MAX_ENTRY_BYTES}`,
    t('backup.errors.entryTooLarge', { path, max: formatFileSize(MAX_ENTRY_BYTES) }),
  );
}

export function createZipWriter(writer: FileWriter): ZipWriter {
  // Chunks are written outside the callback, because fflate catches what its callback throws.
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let byteCount = 0;
  let entryCount = 0;

  function writeChunks(): void {
    for (const chunk of chunks.splice(0)) {
      writer.write(chunk);
      byteCount += chunk.length;
    }
    if (byteCount > MAX_ARCHIVE_BYTES || entryCount > MAX_ENTRY_COUNT) {
      throw new ExplainedError(
        `byteCount is ${byteCount} and entryCount is ${entryCount}`,
        t('backup.errors.tooLarge'),
      );
    }
  }

  return {
    addEntry(path, bytes) {
      assertEntrySize(path, bytes.length);
      const entry = path.endsWith('.jpg')
        ? new ZipPassThrough(path)
        : new ZipDeflate(path, { level: 1 });
      zip.add(entry);
      entry.push(bytes, true);
      entryCount += 1;
      writeChunks();
    },
    finishArchive() {
      zip.end();
      writeChunks();
    },
  };
}

function readView(reader: FileReader, offset: number, length: number): DataView {
  const bytes = reader.readAt(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function locateDirectory(reader: FileReader): { entryCount: number; offset: number } {
  const tailSize = Math.min(reader.sizeBytes, END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = readView(reader, reader.sizeBytes - tailSize, tailSize);
  for (let index = tailSize - END_RECORD.size; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) !== END_RECORD.signature) continue;
    return {
      entryCount: tail.getUint16(index + 10, true),
      offset: tail.getUint32(index + 16, true),
    };
  }
  throw new ExplainedError('The file has no ZIP end record', t('backup.errors.notBackup'));
}

/** Turns an offset outside the file, or invalid compressed data, into a damage error. */
function guardAgainstDamage<Result>(readData: () => Result): Result {
  try {
    return readData();
  } catch (cause) {
    throw cause instanceof ExplainedError
      ? cause
      : createDamageError('The ZIP structure is invalid', { cause });
  }
}

function toEntry(reader: FileReader, path: string, header: DataView): ZipEntry {
  const [crc, storedSize = 0, sizeBytes = 0, localOffset = 0] = [16, 20, 24, 42].map((offset) =>
    header.getUint32(offset, true),
  );
  assertEntrySize(path, Math.max(storedSize, sizeBytes));

  function readBytes(): Uint8Array {
    const localHeader = readView(reader, localOffset, LOCAL_HEADER_SIZE);
    const nameAndExtraSize = localHeader.getUint16(26, true) + localHeader.getUint16(28, true);
    const storedBytes = reader.readAt(
      localOffset + LOCAL_HEADER_SIZE + nameAndExtraSize,
      storedSize,
    );
    const isCompressed = header.getUint16(10, true) !== 0;
    const bytes = isCompressed
      ? inflateSync(storedBytes, { out: new Uint8Array(sizeBytes) })
      : storedBytes;
    if (computeCrc32(bytes) >>> 0 !== crc)
      throw createDamageError(`${path} does not match its CRC`);
    return bytes;
  }

  return { path, sizeBytes, readBytes: () => guardAgainstDamage(readBytes) };
}

/**
 * Lists the entries from the central directory. fflate's own readers either need the whole archive
 * in memory or guess where an entry ends, and neither verifies checksums.
 */
export function listZipEntries(reader: FileReader): ZipEntry[] {
  return guardAgainstDamage(() => {
    const directory = locateDirectory(reader);
    let { offset } = directory;
    return Array.from({ length: directory.entryCount }, () => {
      const header = readView(reader, offset, DIRECTORY_HEADER_SIZE);
      const [nameSize = 0, extraSize = 0, commentSize = 0] = [28, 30, 32].map((field) =>
        header.getUint16(field, true),
      );
      const path = strFromU8(reader.readAt(offset + DIRECTORY_HEADER_SIZE, nameSize));
      offset += DIRECTORY_HEADER_SIZE + nameSize + extraSize + commentSize;
      return toEntry(reader, path, header);
    });
  });
}
