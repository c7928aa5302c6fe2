import { getDistanceM } from '../../../lib/geo';
import { SECOND_MS } from '../../../lib/time';
import type { LocationFix } from '../../../services/location';
import { getImpliedSpeedMs, isFixUsable, MAX_PLAUSIBLE_SPEED_MS } from '../../location/fixRules';

const MIN_POINT_DISTANCE_M = 10;
const MAX_POINT_INTERVAL_MS = 15 * SECOND_MS;
const SPEED_WINDOW_SIZE = 5;
const HOLD_MAX_SPEED_MS = 1;
const HOLD_RADIUS_M = 30;
const MIN_MOVING_SPEED_MS = 0.2;
/** The number of mutually plausible fixes that start a segment. */
const START_FIX_COUNT = 2;
/** The number of mutually plausible fixes that overrule a segment which they contradict. */
const RELOCATION_FIX_COUNT = 5;

export interface TrackPoint extends LocationFix {
  segmentIndex: number;
}

export interface TrackTotals {
  distanceM: number;
  movingSec: number;
  maxSpeedMs: number;
}

export interface TrackState extends TrackTotals {
  segmentIndex: number;
  /** The last plausible fix of the current segment, before the static hold. */
  lastFix: LocationFix | null;
  lastPoint: TrackPoint | null;
  lastMovedAtMs: number;
  recentSpeedsMs: number[];
  /** Consecutive fixes that agree with each other and not with `lastFix`. */
  unconfirmedFixes: LocationFix[];
}

interface TrackUpdate {
  track: TrackState;
  newPoints: TrackPoint[];
}

export const EMPTY_TRACK: TrackState = {
  distanceM: 0,
  movingSec: 0,
  maxSpeedMs: 0,
  segmentIndex: 0,
  lastFix: null,
  lastPoint: null,
  lastMovedAtMs: 0,
  recentSpeedsMs: [],
  unconfirmedFixes: [],
};

/** Keeps the totals and counts no distance between the last point and the next. */
export function startSegment({
  distanceM,
  movingSec,
  maxSpeedMs,
  segmentIndex,
}: TrackState): TrackState {
  return { ...EMPTY_TRACK, distanceM, movingSec, maxSpeedMs, segmentIndex: segmentIndex + 1 };
}

/** Applies one fix in constant time. No single fix, not even the first, can bar later ones. */
export function reduceTrack(track: TrackState, fix: LocationFix): TrackUpdate {
  if (!isFixUsable(fix)) return { track, newPoints: [] };
  if (isPlausibleStep(track.lastFix, fix)) return recordFix(track, fix);

  const agreesWithPrevious = isPlausibleStep(track.unconfirmedFixes.at(-1) ?? null, fix);
  const unconfirmedFixes = agreesWithPrevious ? [...track.unconfirmedFixes, fix] : [fix];
  if (unconfirmedFixes.length < (track.lastFix ? RELOCATION_FIX_COUNT : START_FIX_COUNT)) {
    return { track: { ...track, unconfirmedFixes }, newPoints: [] };
  }

  let confirmedTrack = track.lastFix ? startSegment(track) : track;
  const newPoints: TrackPoint[] = [];
  for (const confirmedFix of unconfirmedFixes) {
    const update = recordFix(confirmedTrack, confirmedFix);
    confirmedTrack = update.track;
    newPoints.push(...update.newPoints);
  }
  return { track: confirmedTrack, newPoints };
}

function isPlausibleStep(from: LocationFix | null, to: LocationFix): boolean {
  return from !== null && getImpliedSpeedMs(from, to) <= MAX_PLAUSIBLE_SPEED_MS;
}

function recordFix(previousTrack: TrackState, fix: LocationFix): TrackUpdate {
  const track = { ...recordSpeed(previousTrack, fix), lastFix: fix, unconfirmedFixes: [] };
  const point = { ...applyStaticHold(track, fix), segmentIndex: track.segmentIndex };
  if (track.lastPoint === null) {
    return {
      track: { ...track, lastPoint: point, lastMovedAtMs: point.timestampMs },
      newPoints: [point],
    };
  }

  const legM = getDistanceM(track.lastPoint, point);
  // The interval is negative after the clock was set back.
  const intervalMs = Math.abs(point.timestampMs - track.lastPoint.timestampMs);
  if (legM < MIN_POINT_DISTANCE_M && intervalMs < MAX_POINT_INTERVAL_MS) {
    return { track, newPoints: [] };
  }
  return { track: addLeg(track, point, legM), newPoints: [point] };
}

/** The maximum follows the median of the recent speeds, which a single spike cannot raise. */
function recordSpeed(track: TrackState, { speedMs }: LocationFix): TrackState {
  if (speedMs === null) return track;
  const recentSpeedsMs = [...track.recentSpeedsMs, speedMs].slice(-SPEED_WINDOW_SIZE);
  const sustainedSpeedMs = recentSpeedsMs.length > 1 ? getLowerMedian(recentSpeedsMs) : 0;
  return { ...track, recentSpeedsMs, maxSpeedMs: Math.max(track.maxSpeedMs, sustainedSpeedMs) };
}

/** Gives a boat at rest the position of the last point, so that GPS jitter adds no distance. */
function applyStaticHold({ lastPoint, recentSpeedsMs }: TrackState, fix: LocationFix): LocationFix {
  if (lastPoint === null || getLowerMedian(recentSpeedsMs) >= HOLD_MAX_SPEED_MS) return fix;
  if (getDistanceM(lastPoint, fix) > HOLD_RADIUS_M) return fix;
  return { ...fix, lat: lastPoint.lat, lon: lastPoint.lon };
}

function addLeg(track: TrackState, point: TrackPoint, legM: number): TrackState {
  if (legM === 0) return { ...track, lastPoint: point };
  // A held drift moves in 30 m steps, so the leg began when the position last changed.
  // The cap keeps a long stop before the leg out of the moving time.
  const sinceLastMoveSec = Math.max(0, point.timestampMs - track.lastMovedAtMs) / SECOND_MS;
  return {
    ...track,
    lastPoint: point,
    lastMovedAtMs: point.timestampMs,
    distanceM: track.distanceM + legM,
    movingSec: track.movingSec + Math.min(sinceLastMoveSec, legM / MIN_MOVING_SPEED_MS),
  };
}

function getLowerMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}
