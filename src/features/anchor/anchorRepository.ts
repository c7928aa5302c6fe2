import type { AnchorWatch } from './anchorWatch';
import type { Session } from '../../db/database';
import { anchorWatches } from '../../db/schema/anchor';

export async function findWatch(session: Session): Promise<AnchorWatch | null> {
  const row = await session.select().from(anchorWatches).get();
  return row ? (row.state as AnchorWatch) : null;
}

export async function replaceWatch(session: Session, watch: AnchorWatch | null): Promise<void> {
  await session.delete(anchorWatches);
  if (watch) await session.insert(anchorWatches).values({ state: watch });
}
