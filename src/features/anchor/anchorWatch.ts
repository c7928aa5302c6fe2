import { getDistanceM, type Position } from '../../lib/geo';
import { MINUTE_MS, SECOND_MS } from '../../lib/time';
import type { LocationFix } from '../../services/location';
import { isFixInOrder, isFixUsable } from '../location/fixRules';

export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 300;
export const DEFAULT_RADIUS_M = 40;
export const SILENCE_DURATION_MS = 2 * MINUTE_MS;
export const GPS_TIMEOUT_MS = 60 * SECOND_MS;
const ALARM_FIX_COUNT = 3;
const TRAIL_STEP_M = 2;
const MAX_TRAIL_LENGTH = 150;

export type AlarmKind = 'drag' | 'gpsLost';

interface Alarm {
  kind: AlarmKind;
  sinceMs: number;
}

export interface AnchorCircle {
  anchor: Position;
  radiusM: number;
}

export interface AnchorWatch extends AnchorCircle {
  tripId: string | null;
  setAtMs: number;
  /** The position of the last usable fix. */
  boat: Position;
  trail: Position[];
  /** The timestamp of the last usable fix, which orders fixes. */
  lastFixAtMs: number;
  /** The same instant by the phone's clock, which measures the loss of GPS. */
  fixReceivedAtMs: number;
  outsideFixCount: number;
  alarm: Alarm | null;
  /** When each cause of an alarm was acknowledged. Null again once that cause has ended. */
  acknowledgedAtMs: Record<AlarmKind, number | null>;
  hasLowBattery: boolean;
}

function assertValidRadius(radiusM: number): void {
  if (!Number.isInteger(radiusM) || radiusM < MIN_RADIUS_M || radiusM > MAX_RADIUS_M) {
    throw new RangeError(
      `radiusM must be an integer from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}, received ${radiusM}`,
    );
  }
}

export function createWatch(
  { anchor, radiusM }: AnchorCircle,
  tripId: string | null,
  nowMs: number,
): AnchorWatch {
  assertValidRadius(radiusM);
  return {
    anchor,
    radiusM,
    tripId,
    setAtMs: nowMs,
    boat: anchor,
    trail: [anchor],
    lastFixAtMs: nowMs - 1,
    fixReceivedAtMs: nowMs,
    outsideFixCount: 0,
    alarm: null,
    acknowledgedAtMs: { drag: null, gpsLost: null },
    hasLowBattery: false,
  };
}

export function getDriftM({ anchor, boat }: AnchorWatch): number {
  return getDistanceM(anchor, boat);
}

export function isBoatOutside(watch: AnchorWatch): boolean {
  return getDriftM(watch) > watch.radiusM;
}

/** Moves the anchor or changes the radius. The trail and a sounding alarm stay. */
export function changeCircle(watch: AnchorWatch, changes: Partial<AnchorCircle>): AnchorWatch {
  const changedWatch = { ...watch, ...changes };
  assertValidRadius(changedWatch.radiusM);
  return isBoatOutside(changedWatch) ? changedWatch : { ...changedWatch, outsideFixCount: 0 };
}

/** An inaccurate fix neither advances nor resets the count. Only an acknowledgement ends an alarm. */
export function reduceWatch(
  previousWatch: AnchorWatch,
  fix: LocationFix,
  nowMs: number,
): AnchorWatch {
  if (!isFixUsable(fix) || !isFixInOrder(fix, previousWatch.lastFixAtMs, nowMs))
    return previousWatch;
  const boat = { lat: fix.lat, lon: fix.lon };
  const isOutside = isBoatOutside({ ...previousWatch, boat });
  const watch = {
    ...previousWatch,
    boat,
    trail: extendTrail(previousWatch.trail, boat),
    lastFixAtMs: fix.timestampMs,
    fixReceivedAtMs: Math.min(fix.timestampMs, nowMs),
    outsideFixCount: isOutside ? previousWatch.outsideFixCount + 1 : 0,
    acknowledgedAtMs: {
      drag: isOutside ? previousWatch.acknowledgedAtMs.drag : null,
      gpsLost: null,
    },
  };
  return checkDrag(watch, watch.fixReceivedAtMs);
}

/** Applies the passing of time: the end of a silence, and the loss of GPS. */
export function checkWatch(previousWatch: AnchorWatch, nowMs: number): AnchorWatch {
  const watch = checkDrag(previousWatch, nowMs);
  // The clock was set back: measure from now.
  if (watch.fixReceivedAtMs > nowMs) return { ...watch, fixReceivedAtMs: nowMs };
  return isGpsLost(watch, nowMs) && watch.alarm === null
    ? raiseAlarm(watch, 'gpsLost', nowMs)
    : watch;
}

/** Silences the causes that hold now. A cause that arises later alarms in full. */
export function acknowledgeAlarm(watch: AnchorWatch, nowMs: number): AnchorWatch {
  const acknowledgedAtMs = {
    drag: isDragging(watch) ? nowMs : null,
    gpsLost: isGpsLost(watch, nowMs) ? nowMs : null,
  };
  return { ...watch, alarm: null, acknowledgedAtMs };
}

function isDragging(watch: AnchorWatch): boolean {
  return watch.outsideFixCount >= ALARM_FIX_COUNT;
}

function isGpsLost(watch: AnchorWatch, nowMs: number): boolean {
  return nowMs - watch.fixReceivedAtMs >= GPS_TIMEOUT_MS;
}

function checkDrag(watch: AnchorWatch, timeMs: number): AnchorWatch {
  return isDragging(watch) && watch.alarm?.kind !== 'drag'
    ? raiseAlarm(watch, 'drag', timeMs)
    : watch;
}

function raiseAlarm(watch: AnchorWatch, kind: AlarmKind, timeMs: number): AnchorWatch {
  const acknowledgedAtMs = watch.acknowledgedAtMs[kind];
  const isSilenced =
    acknowledgedAtMs !== null && Math.abs(timeMs - acknowledgedAtMs) < SILENCE_DURATION_MS;
  return isSilenced ? watch : { ...watch, alarm: { kind, sinceMs: timeMs } };
}

function extendTrail(trail: Position[], boat: Position): Position[] {
  const lastPosition = trail.at(-1);
  if (lastPosition && getDistanceM(lastPosition, boat) < TRAIL_STEP_M) return trail;
  return [...trail, boat].slice(-MAX_TRAIL_LENGTH);
}
