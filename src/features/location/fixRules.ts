import { getDistanceM } from '../../lib/geo';
import { SECOND_MS } from '../../lib/time';
import type { LocationFix } from '../../services/location';

export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_USABLE_ACCURACY_M = 30;
/** How far GPS time may lead the phone's clock before a timestamp counts as future-dated. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;
export const MAX_PLAUSIBLE_SPEED_MS = 60;

export function isFixFresh(fix: LocationFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

/** True when the fix is accurate enough for a track or an anchor watch. */
export function isFixUsable(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

export function isFutureDated(timestampMs: number, nowMs: number): boolean {
  return timestampMs > nowMs + CLOCK_TOLERANCE_MS;
}

/** A future-dated `previousMs` means that the clock was set back, so it no longer bars fixes. */
export function isFixInOrder(fix: LocationFix, previousMs: number, nowMs: number): boolean {
  if (fix.timestampMs > previousMs) return true;
  return isFutureDated(previousMs, nowMs) && !isFutureDated(fix.timestampMs, nowMs);
}

export function getImpliedSpeedMs(from: LocationFix, to: LocationFix): number {
  return getDistanceM(from, to) / (Math.abs(to.timestampMs - from.timestampMs) / SECOND_MS);
}
