import { and, count, desc, isNotNull, max, ne, type SQL, sql } from 'drizzle-orm';

import type { Session } from '../../db/database';
import { matchTimeRange } from '../../db/listQuery';
import { catches } from '../../db/schema/catches';
import type { TimeRange } from '../../lib/time';
import type { Catch } from '../catches/catchRecord';

export const HOURS_PER_BUCKET = 2;

export type PersonalBest = Pick<Catch, 'id' | 'species' | 'lengthM' | 'weightKg' | 'caughtAtMs'>;

export interface CatchInsights {
  catchCount: number;
  byTide: { trend: Catch['tideTrend']; catchCount: number }[];
  byTimeOfDay: { bucketIndex: number; catchCount: number }[];
  /** Most caught first. */
  bySpecies: { species: string; catchCount: number }[];
  longest: PersonalBest[];
  heaviest: PersonalBest[];
}

const speciesKey = sql`lower(${catches.species})`;

/** With one `max` in a query, SQLite takes the other columns from the row that holds it. */
function listBests(
  session: Session,
  isInRange: SQL | undefined,
  measurement: 'lengthM' | 'weightKg',
): Promise<PersonalBest[]> {
  const { id, species, lengthM, weightKg, caughtAtMs } = catches;
  const best = max(catches[measurement]);
  return session
    .select({ id, species, lengthM, weightKg, caughtAtMs, best })
    .from(catches)
    .where(and(isInRange, ne(species, ''), isNotNull(catches[measurement])))
    .groupBy(speciesKey)
    .orderBy(desc(best));
}

export async function getCatchInsights(
  session: Session,
  range: TimeRange | null,
): Promise<CatchInsights> {
  const isInRange = matchTimeRange(catches.caughtAtMs, range);
  const catchCount = count();
  const bucketIndex = sql<number>`cast(${catches.localHour} / ${HOURS_PER_BUCKET} as integer)`;
  return {
    catchCount: await session.$count(catches, isInRange),
    byTide: await session
      .select({ trend: catches.tideTrend, catchCount })
      .from(catches)
      .where(isInRange)
      .groupBy(catches.tideTrend),
    byTimeOfDay: await session
      .select({ bucketIndex, catchCount })
      .from(catches)
      .where(isInRange)
      .groupBy(bucketIndex),
    bySpecies: await session
      .select({ species: catches.species, catchCount })
      .from(catches)
      .where(isInRange)
      .groupBy(speciesKey)
      .orderBy(desc(catchCount)),
    longest: await listBests(session, isInRange, 'lengthM'),
    heaviest: await listBests(session, isInRange, 'weightKg'),
  };
}
