import { eq } from 'drizzle-orm';

import type { Session } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { checklistCategories, checklistItems } from '../../db/schema/checklist';
import { initialChecklist } from '../../i18n/en/checklist';

export type ChecklistItem = typeof checklistItems.$inferSelect;
export type ChecklistCategory = typeof checklistCategories.$inferSelect;
export type ChecklistEntry = ChecklistCategory | ChecklistItem;

export interface Checklist {
  categories: ChecklistCategory[];
  items: ChecklistItem[];
}

/** Its IDs are the same on every phone, so that a restore recognises these rows. */
const INITIAL_CHECKLIST: Checklist = {
  categories: initialChecklist.map(({ name }, sortOrder) => ({
    id: `initial-${sortOrder}`,
    name,
    sortOrder,
  })),
  items: initialChecklist.flatMap(({ itemNames }, categoryIndex) =>
    itemNames.map((name, sortOrder) => ({
      id: `initial-${categoryIndex}-${sortOrder}`,
      categoryId: `initial-${categoryIndex}`,
      name,
      isDone: false,
      sortOrder,
    })),
  ),
};

export function isChecklistItem(entry: ChecklistEntry): entry is ChecklistItem {
  return 'categoryId' in entry;
}

function getTable(entry: ChecklistEntry): typeof checklistItems | typeof checklistCategories {
  return isChecklistItem(entry) ? checklistItems : checklistCategories;
}

export async function getChecklist(session: Session): Promise<Checklist> {
  return {
    categories: await session
      .select()
      .from(checklistCategories)
      .orderBy(checklistCategories.sortOrder),
    items: await session.select().from(checklistItems).orderBy(checklistItems.sortOrder),
  };
}

/** Does nothing when there is a checklist already. */
export async function insertInitialChecklist(session: Session): Promise<void> {
  if ((await session.$count(checklistCategories)) > 0) return;
  await insertRows(session, checklistCategories, INITIAL_CHECKLIST.categories);
  await insertRows(session, checklistItems, INITIAL_CHECKLIST.items);
}

function serializeChecklist({ categories, items }: Checklist): string {
  return [...categories, ...items]
    .map((entry) => JSON.stringify([entry.id, entry.name, entry.sortOrder]))
    .sort()
    .join();
}

/** True when the checklist is the initial one, whatever is ticked. */
export async function hasInitialChecklist(session: Session): Promise<boolean> {
  return serializeChecklist(await getChecklist(session)) === serializeChecklist(INITIAL_CHECKLIST);
}

export async function saveChecklistEntry(session: Session, entry: ChecklistEntry): Promise<void> {
  const table = getTable(entry);
  await session.insert(table).values(entry).onConflictDoUpdate({ target: table.id, set: entry });
}

/** Deleting a category also deletes its items. */
export async function deleteChecklistEntry(session: Session, entry: ChecklistEntry): Promise<void> {
  const table = getTable(entry);
  await session.delete(table).where(eq(table.id, entry.id));
}

/** Swaps the entry at `index` of `siblings` with the next one. */
export async function swapChecklistEntries(
  session: Session,
  siblings: ChecklistEntry[],
  index: number,
): Promise<void> {
  const reordered = [
    ...siblings.slice(0, index),
    ...siblings.slice(index, index + 2).reverse(),
    ...siblings.slice(index + 2),
  ];
  for (const [sortOrder, entry] of reordered.entries()) {
    const table = getTable(entry);
    await session.update(table).set({ sortOrder }).where(eq(table.id, entry.id));
  }
}

export async function setItemDone(session: Session, id: string, isDone: boolean): Promise<void> {
  await session.update(checklistItems).set({ isDone }).where(eq(checklistItems.id, id));
}

export async function resetChecklist(session: Session): Promise<void> {
  await session.update(checklistItems).set({ isDone: false });
}
