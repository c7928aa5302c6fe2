import { buf as computeCrc32 } from 'crc-32';
import { inflateSync, strFromU8, Zip, ZipPassThrough } from 'fflate';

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

// The byte offsets of little-endian fields, from PKWARE's APPNOTE.TXT, section 4.3.
const END_FIELDS = { entryCount: 10, directoryOffset: 16 };
const DIRECTORY_FIELDS = {
  method: 10,
  crc: 16,
  storedSize: 20,
  size: 24,
  nameSize: 28,
  extraSize: 30,
  commentSize: 32,
  localOffset: 42,
};
const LOCAL_FIELDS = { nameSize: 26, extraSize: 28 };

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

export function createCorruptArchiveError(message: string, options?: ErrorOptions): ExplainedError {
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
      // Photos are most of a backup and do not compress, and deflating is slow without a JIT.
      const entry = new ZipPassThrough(path);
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
      entryCount: tail.getUint16(index + END_FIELDS.entryCount, true),
      offset: tail.getUint32(index + END_FIELDS.directoryOffset, true),
    };
  }
  throw new ExplainedError('The file has no ZIP end record', t('backup.errors.notBackup'));
}

/** Turns an offset outside the file, or invalid compressed data, into a corrupt-archive error. */
function wrapArchiveErrors<Result>(readData: () => Result): Result {
  try {
    return readData();
  } catch (cause) {
    throw cause instanceof ExplainedError
      ? cause
      : createCorruptArchiveError('The ZIP structure is invalid', { cause });
  }
}

function toEntry(reader: FileReader, path: string, header: DataView): ZipEntry {
  const crc = header.getUint32(DIRECTORY_FIELDS.crc, true);
  const storedSize = header.getUint32(DIRECTORY_FIELDS.storedSize, true);
  const sizeBytes = header.getUint32(DIRECTORY_FIELDS.size, true);
  const localOffset = header.getUint32(DIRECTORY_FIELDS.localOffset, true);
  assertEntrySize(path, Math.max(storedSize, sizeBytes));

  function readBytes(): Uint8Array {
    const localHeader = readView(reader, localOffset, LOCAL_HEADER_SIZE);
    const nameAndExtraSize =
      localHeader.getUint16(LOCAL_FIELDS.nameSize, true) +
      localHeader.getUint16(LOCAL_FIELDS.extraSize, true);
    const storedBytes = reader.readAt(
      localOffset + LOCAL_HEADER_SIZE + nameAndExtraSize,
      storedSize,
    );
    const isCompressed = header.getUint16(DIRECTORY_FIELDS.method, true) !== 0;
    const bytes = isCompressed
      ? inflateSync(storedBytes, { out: new Uint8Array(sizeBytes) })
      : storedBytes;
    if (computeCrc32(bytes) >>> 0 !== crc)
      throw createCorruptArchiveError(`${path} does not match its CRC`);
    return bytes;
  }

  return { path, sizeBytes, readBytes: () => wrapArchiveErrors(readBytes) };
}

/**
 * Lists the entries from the central directory. fflate's own readers either need the whole archive
 * in memory or guess where an entry ends, and neither verifies checksums.
 */
export function listZipEntries(reader: FileReader): ZipEntry[] {
  return wrapArchiveErrors(() => {
    const directory = locateDirectory(reader);
    let { offset } = directory;
    return Array.from({ length: directory.entryCount }, () => {
      const header = readView(reader, offset, DIRECTORY_HEADER_SIZE);
      const nameSize = header.getUint16(DIRECTORY_FIELDS.nameSize, true);
      const extraSize = header.getUint16(DIRECTORY_FIELDS.extraSize, true);
      const commentSize = header.getUint16(DIRECTORY_FIELDS.commentSize, true);
      const path = strFromU8(reader.readAt(offset + DIRECTORY_HEADER_SIZE, nameSize));
      offset += DIRECTORY_HEADER_SIZE + nameSize + extraSize + commentSize;
      return toEntry(reader, path, header);
    });
  });
}
