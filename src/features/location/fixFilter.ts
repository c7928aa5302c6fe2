import {
  getImpliedSpeedMs,
  isFixInOrder,
  isFixUsable,
  isFutureDated,
  MAX_PLAUSIBLE_SPEED_MS,
} from './fixRules';
import { getBearingDeg, isValidPosition } from '../../lib/geo';
import { MINUTE_MS } from '../../lib/time';
import type { LocationFix } from '../../services/location';

const MOTION_FIX_COUNT = 3;
const MAX_SERIES_GAP_MS = MINUTE_MS;

/** Returns the valid, new fixes of `batch` in time order, with missing speed and heading derived. */
type FixFilter = (batch: LocationFix[], nowMs: number) => LocationFix[];

function isFixValid(fix: LocationFix): boolean {
  return isValidPosition(fix) && fix.accuracyM > 0 && fix.timestampMs > 0;
}

function deriveMotion(fix: LocationFix, earlierFix: LocationFix | undefined): LocationFix {
  if (fix.speedMs !== null && fix.speedMs >= 0 && fix.headingDeg !== null) return fix;
  const reportedSpeedMs = fix.speedMs !== null && fix.speedMs >= 0 ? fix.speedMs : null;
  if (!earlierFix || !isFixUsable(fix)) return { ...fix, speedMs: reportedSpeedMs };
  const impliedSpeedMs = getImpliedSpeedMs(earlierFix, fix);
  return {
    ...fix,
    speedMs: reportedSpeedMs ?? (impliedSpeedMs <= MAX_PLAUSIBLE_SPEED_MS ? impliedSpeedMs : null),
    headingDeg: fix.headingDeg ?? getBearingDeg(earlierFix, fix),
  };
}

/** Creates the first stage of the fix pipeline, which the trip and the anchor watch share. */
export function createFixFilter(): FixFilter {
  let lastReceivedMs = 0;
  let lastAcceptedMs = 0;
  let previousUsableFixes: LocationFix[] = [];

  return (batch, nowMs) => {
    const acceptedFixes: LocationFix[] = [];
    for (const fix of batch.filter(isFixValid).sort((a, b) => a.timestampMs - b.timestampMs)) {
      // One future-dated fix is a receiver fault. A series means that the phone's clock is slow.
      const continuesSeries = Math.abs(fix.timestampMs - lastReceivedMs) <= MAX_SERIES_GAP_MS;
      lastReceivedMs = fix.timestampMs;
      if (isFutureDated(fix.timestampMs, nowMs) && !continuesSeries) continue;
      if (!isFixInOrder(fix, lastAcceptedMs, nowMs)) continue;

      lastAcceptedMs = fix.timestampMs;
      // Motion across a gap is not the boat's: it can be the drive to the ramp.
      if (!continuesSeries) previousUsableFixes = [];
      acceptedFixes.push(deriveMotion(fix, previousUsableFixes[0]));
      if (isFixUsable(fix)) {
        previousUsableFixes = [...previousUsableFixes, fix].slice(1 - MOTION_FIX_COUNT);
      }
    }
    return acceptedFixes;
  };
}
