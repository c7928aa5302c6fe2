import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Session } from '../../../db/database';
import { insertRows } from '../../../db/insertRows';
import { trackPoints, tripRoutes, trips } from '../../../db/schema/trips';
import { simplifyRoute } from '../../../lib/route';
import { findBoat } from '../../boat/boatRepository';
import type { Trip } from '../tripRepository';
import { getDefaultTripName, getTripSearchText } from '../tripText';
import type { ActiveTrip, TripSummary } from './activeTrip';
import { EMPTY_BREADCRUMB } from './breadcrumb';
import type { TrackPoint } from './track';

const MAX_THUMBNAIL_POINT_COUNT = 48;

/** Omits the two large fields, which `trip_routes` holds and which seldom change. */
function toCheckpoint(trip: ActiveTrip): ActiveTrip {
  return { ...trip, breadcrumb: { ...trip.breadcrumb, history: [] }, interruption: null };
}

type NewTrip = Pick<Trip, 'id' | 'name' | 'notes' | 'startedAtMs' | 'isDemo'>;

async function insertTrip(
  session: Session,
  trip: NewTrip & Pick<Trip, 'status' | 'checkpoint'>,
): Promise<void> {
  const boat = await findBoat(session, trip.isDemo);
  await session
    .insert(trips)
    .values({ ...trip, boatId: boat?.id, searchText: getTripSearchText(trip) });
  await session.insert(tripRoutes).values({ tripId: trip.id, route: EMPTY_BREADCRUMB.history });
}

export function insertActiveTrip(session: Session, trip: ActiveTrip): Promise<void> {
  const { id, status, isDemo, resumedAtMs: startedAtMs } = trip;
  const name = getDefaultTripName(startedAtMs);
  return insertTrip(session, {
    id,
    name,
    notes: '',
    startedAtMs,
    isDemo,
    status,
    checkpoint: toCheckpoint(trip),
  });
}

/** Inserts a trip without totals. Add its points and call `finishTrip` in the same transaction. */
export function insertPastTrip(session: Session, trip: NewTrip): Promise<void> {
  return insertTrip(session, { ...trip, status: 'ended', checkpoint: null });
}

export async function findActiveTrip(session: Session): Promise<ActiveTrip | null> {
  const row = await session
    .select({
      checkpoint: trips.checkpoint,
      history: tripRoutes.route,
      interruption: tripRoutes.interruption,
    })
    .from(trips)
    .innerJoin(tripRoutes, eq(tripRoutes.tripId, trips.id))
    .where(inArray(trips.status, ['active', 'paused']))
    .get();
  if (!row) return null;
  const checkpoint = row.checkpoint as ActiveTrip;
  return {
    ...checkpoint,
    breadcrumb: { ...checkpoint.breadcrumb, history: row.history },
    interruption: row.interruption as TripSummary | null,
  };
}

export async function insertTrackPoints(
  session: Session,
  tripId: string,
  points: TrackPoint[],
): Promise<void> {
  await insertRows(
    session,
    trackPoints,
    points.map((point) => ({ ...point, tripId })),
  );
}

/** Writes what differs between `trip` and `savedTrip`, the state of the previous write. */
export async function updateActiveTrip(
  session: Session,
  trip: ActiveTrip,
  savedTrip: ActiveTrip | null,
): Promise<void> {
  const { id, status, track, breadcrumb, interruption } = trip;
  await session
    .update(trips)
    .set({
      status,
      distanceM: track.distanceM,
      movingSec: Math.round(track.movingSec),
      maxSpeedMs: track.maxSpeedMs,
      checkpoint: toCheckpoint(trip),
    })
    .where(eq(trips.id, id));
  if (
    breadcrumb.history !== savedTrip?.breadcrumb.history ||
    interruption !== savedTrip.interruption
  ) {
    await session
      .update(tripRoutes)
      .set({ route: breadcrumb.history, interruption })
      .where(eq(tripRoutes.tripId, id));
  }
}

export async function finishTrip(
  session: Session,
  tripId: string,
  { route, ...totals }: TripSummary,
): Promise<void> {
  const thumbnailRoute = simplifyRoute(route, MAX_THUMBNAIL_POINT_COUNT);
  await session
    .update(trips)
    .set({ ...totals, status: 'ended', thumbnailRoute, checkpoint: null })
    .where(eq(trips.id, tripId));
  await session
    .update(tripRoutes)
    .set({ route, interruption: null })
    .where(eq(tripRoutes.tripId, tripId));
}

export async function deleteTrackPointsAfter(
  session: Session,
  tripId: string,
  timeMs: number,
): Promise<void> {
  await session
    .delete(trackPoints)
    .where(and(eq(trackPoints.tripId, tripId), gt(trackPoints.timestampMs, timeMs)));
}
