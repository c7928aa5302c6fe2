import type { Database, Session } from '../../db/database';
import { invalidateAllQueries } from '../../features/errors/createQueryClient';
import { ExplainedError } from '../../features/errors/describeError';
import { t } from '../../i18n/translate';
import type { Runtime } from '../runtime';

/** A preview and the import after it run the same code, and differ only in their target. */
export interface ImportTarget {
  read: Database['read'];
  write: (operation: (session: Session) => Promise<unknown>) => Promise<unknown>;
}

export type ImportMode = 'preview' | 'commit';

/** A preview skips the writes. A commit is one transaction, which would hold up any recording. */
export async function runImport<Result>(
  runtime: Runtime,
  mode: ImportMode,
  importRecords: (target: ImportTarget) => Promise<Result>,
): Promise<Result> {
  const { database, tripRecorder, anchorMonitor } = runtime;
  if (mode === 'preview')
    return importRecords({ read: database.read, write: async () => undefined });

  if (tripRecorder.getState().trip || anchorMonitor.getState().watch) {
    throw new ExplainedError('A trip or an anchor watch is active', t('transfer.busyMessage'));
  }
  const result = await database.write((session) =>
    importRecords({
      read: (operation) => operation(session),
      write: (operation) => operation(session),
    }),
  );
  invalidateAllQueries(runtime.queryClient);
  return result;
}
