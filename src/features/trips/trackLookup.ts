import { and, desc, eq, gt, gte, lte, or } from 'drizzle-orm';

import type { Session } from '../../db/database';
import { trackPoints, trips } from '../../db/schema/trips';
import { getBearingDeg, getDistanceM, movePosition, type Position } from '../../lib/geo';
import { MINUTE_MS } from '../../lib/time';

/** Returns the trip that was underway at `timeMs`. A real record gains no link to a demo trip. */
export async function findTripIdAt(
  session: Session,
  timeMs: number,
  record: { isDemo: boolean; tripId: string | null },
): Promise<string | null> {
  // A picked time has no seconds, so the minutes of the start and the end count as underway.
  const trip = await session
    .select({ id: trips.id, endedAtMs: trips.endedAtMs })
    .from(trips)
    .where(
      and(
        lte(trips.startedAtMs, timeMs + MINUTE_MS),
        or(eq(trips.isDemo, record.isDemo), eq(trips.id, record.tripId ?? '')),
      ),
    )
    .orderBy(desc(trips.startedAtMs))
    .limit(1)
    .get();
  return trip && timeMs <= (trip.endedAtMs ?? Infinity) + MINUTE_MS ? trip.id : null;
}

/** Interpolates the track. Returns null during a pause, when the boat's position is unknown. */
export async function findTrackPosition(
  session: Session,
  tripId: string,
  timeMs: number,
): Promise<Position | null> {
  const { timestampMs } = trackPoints;
  const isOfTrip = eq(trackPoints.tripId, tripId);
  const [before] = await session
    .select()
    .from(trackPoints)
    .where(and(isOfTrip, lte(timestampMs, timeMs)))
    .orderBy(desc(timestampMs))
    .limit(1);
  const [after] = await session
    .select()
    .from(trackPoints)
    .where(and(isOfTrip, gt(timestampMs, timeMs)))
    .orderBy(timestampMs)
    .limit(1);
  if (!before || !after) return before ?? after ?? null;
  if (before.segmentIndex !== after.segmentIndex) return null;
  const fraction = (timeMs - before.timestampMs) / (after.timestampMs - before.timestampMs);
  return movePosition(before, getDistanceM(before, after) * fraction, getBearingDeg(before, after));
}

/** True when the track of a real trip begins at this time and position. */
export async function hasTripStartingAt(
  session: Session,
  point: Position & { timestampMs: number },
): Promise<boolean> {
  const candidates = await session
    .select({ id: trips.id })
    .from(trips)
    .where(
      and(
        eq(trips.status, 'ended'),
        eq(trips.isDemo, false),
        lte(trips.startedAtMs, point.timestampMs),
        gte(trips.endedAtMs, point.timestampMs),
      ),
    );
  for (const { id } of candidates) {
    const [first] = await session
      .select()
      .from(trackPoints)
      .where(eq(trackPoints.tripId, id))
      .orderBy(trackPoints.timestampMs)
      .limit(1);
    if (first?.timestampMs === point.timestampMs && getDistanceM(first, point) < 1) return true;
  }
  return false;
}
