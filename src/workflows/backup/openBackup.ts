import { sort, sum } from 'd3-array';
import { strFromU8 } from 'fflate';
import type { ZodType } from 'zod';

import {
  BACKUP_VERSION,
  ENTRY_PATH,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
  versionSchema,
} from './backupFormat';
import { ExplainedError } from '../../features/errors/describeError';
import {
  createCorruptArchiveError,
  listZipEntries,
  type ZipEntry,
} from '../../features/transfer/zipArchive';
import { t } from '../../i18n/translate';
import { parseJson } from '../../lib/parseJson';
import type { FileReader } from '../../services/files';

/** What a desktop adds when a backup is unzipped and zipped again. */
const DESKTOP_ENTRY = /\/$|^__MACOSX\/|(^|\/)\.DS_Store$/;
/** A row, with its indexes and the transaction log, against its size as JSON. */
const DATABASE_SIZE_FACTOR = 4;

export interface Backup {
  manifest: Manifest;
  requiredBytes: number;
  /** Returns the entries of a directory in the order of their numbers. */
  listEntries: (directory: string) => ZipEntry[];
}

export function parseEntry<Content>(entry: ZipEntry, schema: ZodType<Content>): Content {
  const content = parseJson(strFromU8(entry.readBytes()), schema);
  if (content === null) throw createCorruptArchiveError(`${entry.path} does not match its schema`);
  return content;
}

/** Validates the archive's version, paths and sizes before any record is read. */
export function openBackup(reader: FileReader): Backup {
  const zipEntries = listZipEntries(reader).filter(({ path }) => !DESKTOP_ENTRY.test(path));
  const manifestEntry = zipEntries.find(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  const version =
    manifestEntry && parseJson(strFromU8(manifestEntry.readBytes()), versionSchema)?.version;
  if (!manifestEntry || version === undefined) {
    throw new ExplainedError(
      `The archive has no valid ${MANIFEST_PATH}`,
      t('backup.errors.notBackup'),
    );
  }
  if (version > BACKUP_VERSION) {
    throw new ExplainedError(
      `version is ${version}, expected at most ${BACKUP_VERSION}`,
      t('errors.newerSchema'),
    );
  }

  const rootDirectory = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entries = zipEntries.map((entry) => {
    const path = entry.path.slice(rootDirectory.length);
    if (entry.path.startsWith(rootDirectory) && ENTRY_PATH.test(path)) return { ...entry, path };
    throw new ExplainedError(
      `Unexpected entry ${entry.path}`,
      t('backup.errors.unexpectedEntry', { path: entry.path }),
    );
  });
  const manifest = parseEntry(manifestEntry, manifestSchema);
  if (entries.length - 1 !== manifest.entryCount) {
    throw createCorruptArchiveError(
      `entryCount is ${manifest.entryCount}, but the archive has ${entries.length - 1}`,
    );
  }

  return {
    manifest,
    requiredBytes: sum(
      entries,
      ({ path, sizeBytes }) => sizeBytes * (path.endsWith('.json') ? DATABASE_SIZE_FACTOR : 1),
    ),
    listEntries: (directory) =>
      sort(
        entries.filter(({ path }) => path.startsWith(`${directory}/`)),
        ({ path }) => path.length,
        ({ path }) => path,
      ),
  };
}
