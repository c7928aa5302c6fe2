import {
  createActiveTrip,
  pauseTrip,
  reduceTrip,
  resumeTrip,
  summarizeTrip,
  type TripSummary,
} from './activeTrip';
import type { TrackPoint } from './track';
import type { Position } from '../../../lib/geo';
import { createFixFilter } from '../../location/fixFilter';

/** A file gives no accuracy, so its points count as good fixes. */
const ASSUMED_ACCURACY_M = 10;
/** With the clock at infinity, no timestamp is future-dated. */
const NOW_MS = Infinity;

export interface TripBuilder {
  /** Returns the track points to store. The time before a new segment counts as a pause. */
  addPosition: (position: Position, timestampMs: number, startsSegment?: boolean) => TrackPoint[];
  getSummary: () => TripSummary;
}

/** Builds a finished trip from timed positions, by the rules of a live recording. */
export function createTripBuilder(startedAtMs: number): TripBuilder {
  const filterFixes = createFixFilter();
  let trip = createActiveTrip('unsaved', startedAtMs);
  return {
    addPosition({ lat, lon }, timestampMs, startsSegment = false) {
      const [fix] = filterFixes(
        [{ lat, lon, timestampMs, accuracyM: ASSUMED_ACCURACY_M, speedMs: null, headingDeg: null }],
        NOW_MS,
      );
      if (!fix) return [];
      if (startsSegment) trip = resumeTrip(pauseTrip(trip, trip.lastFixAtMs), timestampMs);
      const update = reduceTrip(trip, fix, NOW_MS);
      trip = update.trip;
      return update.newPoints;
    },
    getSummary: () => summarizeTrip(trip, trip.lastFixAtMs),
  };
}
