import { useMutation } from '@tanstack/react-query';

import { type Checklist, type ChecklistItem, getChecklist } from './checklistRepository';
import { type Session, useDatabase } from '../../db/database';
import { CHECKLIST_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { t } from '../../i18n/translate';

export const CHECKLIST_META = {
  failureTitle: t('checklist.saveFailed'),
  invalidates: [CHECKLIST_KEY],
};

export function useChecklist(): Checklist | undefined {
  return useDatabaseQuery([CHECKLIST_KEY], getChecklist);
}

/** Binds a function of the checklist repository to a transaction and the error banner. */
export function useChecklistWrite<Arguments extends unknown[]>(
  operation: (session: Session, ...args: Arguments) => Promise<void>,
  onSuccess?: () => void,
): (...args: Arguments) => void {
  const database = useDatabase();
  const { mutate } = useMutation({
    mutationFn: (args: Arguments) => database.write((session) => operation(session, ...args)),
    meta: CHECKLIST_META,
    onSuccess,
  });
  return (...args) => mutate(args);
}

export function getProgress(items: ChecklistItem[]): {
  doneCount: number;
  totalCount: number;
  fraction: number;
  text: string;
} {
  const doneCount = items.filter(({ isDone }) => isDone).length;
  return {
    doneCount,
    totalCount: items.length,
    fraction: doneCount / Math.max(1, items.length),
    text: `${doneCount}/${items.length}`,
  };
}
