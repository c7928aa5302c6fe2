import { and, between, eq, max, min, sql } from 'drizzle-orm';

import type { TrackPoint } from './recording/track';
import type { Database } from '../../db/database';
import { trackPoints } from '../../db/schema/trips';

const POINTS_PER_PAGE = 1000;

export type TrackPointValues = [
  segmentIndex: number,
  timestampMs: number,
  lat: number,
  lon: number,
  accuracyM: number,
  speedMs: number | null,
  headingDeg: number | null,
];

export function toTrackPoint([
  segmentIndex,
  timestampMs,
  lat,
  lon,
  accuracyM,
  speedMs,
  headingDeg,
]: TrackPointValues): TrackPoint {
  return { segmentIndex, timestampMs, lat, lon, accuracyM, speedMs, headingDeg };
}

/** Reads a trip's points in recorded order, one short query at a time, so recording never waits. */
export async function forEachTrackPage(
  database: Database,
  tripId: string,
  handlePage: (points: TrackPointValues[], fraction: number) => Promise<void>,
): Promise<void> {
  const { id, segmentIndex, timestampMs, lat, lon, accuracyM, speedMs, headingDeg } = trackPoints;
  const idRange = await database.read((session) =>
    session
      .select({ first: min(id), last: max(id) })
      .from(trackPoints)
      .where(eq(trackPoints.tripId, tripId))
      .get(),
  );
  const [firstId, lastId] = [idRange?.first ?? 1, idRange?.last ?? 0];
  for (let fromId = firstId; fromId <= lastId; fromId += POINTS_PER_PAGE) {
    const points = await database.read((session) =>
      session
        .select({ segmentIndex, timestampMs, lat, lon, accuracyM, speedMs, headingDeg })
        .from(trackPoints)
        // The unary plus makes SQLite search by ID, and not scan the trip's index for each page.
        .where(
          and(
            between(id, fromId, fromId + POINTS_PER_PAGE - 1),
            sql`+${trackPoints.tripId} = ${tripId}`,
          ),
        )
        .orderBy(id)
        .values(),
    );
    await handlePage(points as TrackPointValues[], (fromId - firstId) / (lastId - firstId + 1));
  }
}
