import type { Session } from '../../db/database';
import { runWithBanner } from '../../features/errors/failureStore';
import { useSetting } from '../../features/settings/settingsStore';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { DAY_MS } from '../../lib/time';
import { useClock } from '../../services/useClock';
import { countRecords, DATA_SET_NAMES, DATA_SET_QUERY_KEYS } from '../export/dataSets';
import type { Runtime } from '../runtime';

const REMINDER_DELAY_MS = 30 * DAY_MS;
const LOG_KEYS = Object.values(DATA_SET_QUERY_KEYS);

async function hasRealRecords(session: Session): Promise<boolean> {
  for (const dataSet of DATA_SET_NAMES) {
    if ((await countRecords(session, { dataSet, isDemo: false })) > 0) return true;
  }
  return false;
}

export async function recordLogChange({ database, failures, settings }: Runtime): Promise<void> {
  if (settings.getState().firstChangeSinceBackupMs !== null) return;
  await runWithBanner(failures, t('errors.read'), async () => {
    if (!(await database.read(hasRealRecords))) return;
    await settings.updateSettings({ firstChangeSinceBackupMs: Date.now() });
  });
}

export function recordBackup({ settings }: Runtime): Promise<void> {
  return settings.updateSettings({ lastBackupAtMs: Date.now(), firstChangeSinceBackupMs: null });
}

/** Uses the time of the change, because a record's own time can be years earlier. */
export function trackLogChanges(runtime: Runtime): void {
  runtime.queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.mutation.meta?.invalidates?.some((key) => LOG_KEYS.includes(key))) {
      void recordLogChange(runtime);
    }
  });
}

export function useIsBackupDue(): boolean {
  const changedAtMs = useSetting('firstChangeSinceBackupMs');
  return useClock((nowMs) => changedAtMs !== null && nowMs - changedAtMs >= REMINDER_DELAY_MS);
}

export function useLastBackupText(): string {
  const lastBackupAtMs = useSetting('lastBackupAtMs');
  return lastBackupAtMs === null
    ? t('backup.never')
    : t('backup.last', { date: formatDate(lastBackupAtMs, 'date') });
}
