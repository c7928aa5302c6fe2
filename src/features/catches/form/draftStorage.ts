import { type CatchDraft, draftSchema } from './catchDraft';
import { parseJson } from '../../../lib/parseJson';
import type { KeyValueService } from '../../../services/storage';

const DRAFT_STORAGE_KEY = 'wakeline.catchDraft';

export function storeCatchDraft(
  keyValue: KeyValueService,
  draft: CatchDraft | null,
): Promise<void> {
  return draft
    ? keyValue.setItem(DRAFT_STORAGE_KEY, JSON.stringify(draft))
    : keyValue.removeItem(DRAFT_STORAGE_KEY);
}

/** Returns the draft of a form that was open when the app was killed. */
export async function loadCatchDraft(keyValue: KeyValueService): Promise<CatchDraft | null> {
  return parseJson((await keyValue.getItem(DRAFT_STORAGE_KEY)) ?? '', draftSchema);
}
