import {
  type Breadcrumb,
  EMPTY_BREADCRUMB,
  extendBreadcrumb,
  getBreadcrumbRoute,
} from './breadcrumb';
import {
  EMPTY_TRACK,
  reduceTrack,
  startSegment,
  type TrackPoint,
  type TrackState,
  type TrackTotals,
} from './track';
import type { Route } from '../../../lib/route';
import { HOUR_MS, SECOND_MS } from '../../../lib/time';
import type { LocationFix } from '../../../services/location';
import { isFixInOrder } from '../../location/fixRules';

const MAX_POINT_AGE_MS = 6 * HOUR_MS;

/** What is stored on a trip when it ends. */
export interface TripSummary extends TrackTotals {
  endedAtMs: number;
  durationSec: number;
  route: Route;
}

export interface ActiveTrip {
  id: string;
  status: 'active' | 'paused';
  isDemo: boolean;
  /** The duration recorded before `resumedAtMs`. */
  earlierDurationMs: number;
  resumedAtMs: number;
  /** Fixes up to this instant are duplicates, or predate the start or the last resume. */
  lastFixAtMs: number;
  lastPointAtMs: number;
  track: TrackState;
  breadcrumb: Breadcrumb;
  /** The trip up to a gap of over 6 hours, until the user ends it there or continues. */
  interruption: TripSummary | null;
}

export function createActiveTrip(id: string, startedAtMs: number, isDemo = false): ActiveTrip {
  return {
    id,
    status: 'active',
    isDemo,
    earlierDurationMs: 0,
    resumedAtMs: startedAtMs,
    lastFixAtMs: startedAtMs - 1,
    lastPointAtMs: startedAtMs,
    track: EMPTY_TRACK,
    breadcrumb: EMPTY_BREADCRUMB,
    interruption: null,
  };
}

function getDurationMs(trip: ActiveTrip, nowMs: number): number {
  const runningMs = trip.status === 'active' ? Math.max(0, nowMs - trip.resumedAtMs) : 0;
  return trip.earlierDurationMs + runningMs;
}

/** Returns the time since the start, without pauses. */
export function getDurationSec(trip: ActiveTrip, nowMs: number): number {
  return Math.floor(getDurationMs(trip, nowMs) / SECOND_MS);
}

export function pauseTrip(trip: ActiveTrip, nowMs: number): ActiveTrip {
  return { ...trip, status: 'paused', earlierDurationMs: getDurationMs(trip, nowMs) };
}

export function resumeTrip(trip: ActiveTrip, nowMs: number): ActiveTrip {
  if (trip.status === 'active') return trip;
  return {
    ...continueTrip(trip, nowMs),
    status: 'active',
    resumedAtMs: nowMs,
    lastFixAtMs: nowMs - 1,
    track: startSegment(trip.track),
  };
}

export function reduceTrip(
  previousTrip: ActiveTrip,
  fix: LocationFix,
  nowMs: number,
): { trip: ActiveTrip; newPoints: TrackPoint[] } {
  if (previousTrip.status === 'paused' || !isFixInOrder(fix, previousTrip.lastFixAtMs, nowMs)) {
    return { trip: previousTrip, newPoints: [] };
  }
  const trip = detectInterruption(followClockRollback(previousTrip, fix), fix.timestampMs);
  const { track, newPoints } = reduceTrack(trip.track, fix);
  return {
    trip: {
      ...trip,
      track,
      lastFixAtMs: fix.timestampMs,
      lastPointAtMs: newPoints.at(-1)?.timestampMs ?? trip.lastPointAtMs,
      breadcrumb: newPoints.reduce(extendBreadcrumb, trip.breadcrumb),
    },
    newPoints,
  };
}

/** Restarts the timer on the new clock, so that the duration so far is kept. */
function followClockRollback(trip: ActiveTrip, { timestampMs }: LocationFix): ActiveTrip {
  if (timestampMs > trip.lastFixAtMs) return trip;
  return {
    ...trip,
    earlierDurationMs: getDurationMs(trip, trip.lastFixAtMs),
    resumedAtMs: timestampMs,
  };
}

/** Keeps the summary of a trip whose last point is over 6 hours old, while recording goes on. */
export function detectInterruption(trip: ActiveTrip, nowMs: number): ActiveTrip {
  if (trip.interruption || nowMs - trip.lastPointAtMs <= MAX_POINT_AGE_MS) return trip;
  return { ...trip, interruption: summarizeTrip(trip, trip.lastPointAtMs) };
}

/** Accepts the gap of an interruption as part of the trip. */
export function continueTrip(trip: ActiveTrip, nowMs: number): ActiveTrip {
  return { ...trip, interruption: null, lastPointAtMs: nowMs };
}

export function summarizeTrip(trip: ActiveTrip, endedAtMs: number): TripSummary {
  const { distanceM, movingSec, maxSpeedMs } = trip.track;
  return {
    endedAtMs,
    durationSec: getDurationSec(trip, endedAtMs),
    distanceM,
    movingSec: Math.round(movingSec),
    // A bridged gap has no speed samples, so the average can exceed the sampled maximum.
    maxSpeedMs: Math.max(maxSpeedMs, getAverageSpeedMs(trip.track)),
    route: getBreadcrumbRoute(trip.breadcrumb),
  };
}

export function getAverageSpeedMs({ distanceM, movingSec }: TrackTotals): number {
  return movingSec > 0 ? distanceM / movingSec : 0;
}
