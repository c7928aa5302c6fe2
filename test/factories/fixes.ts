import { movePosition } from '../../src/lib/geo';
import type { LocationFix } from '../../src/services/location';

/** Saturday, June 12, 2027, 9:41 AM in the time zone of the test run. */
export const NOW_MS = new Date(2027, 5, 12, 9, 41).getTime();
export const HARBOR = { lat: 41.4835, lon: -71.3215 };

type FixOptions = Partial<LocationFix> & { northM?: number };

/** A good fix at rest, `northM` metres north of the harbour. */
export function createFix({ northM = 0, ...overrides }: FixOptions = {}): LocationFix {
  return {
    ...movePosition(HARBOR, northM, 0),
    timestampMs: Date.now(),
    accuracyM: 5,
    speedMs: 0,
    headingDeg: 0,
    ...overrides,
  };
}

/** Fixes of a straight run north. The first is at `fromNorthM`, one interval after `afterMs`. */
export function createRun({
  distanceM = 500,
  speedMs = 5,
  intervalSec = 3,
  fromNorthM = 0,
  afterMs = Date.now(),
} = {}): LocationFix[] {
  const stepCount = Math.round(distanceM / (speedMs * intervalSec));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    createFix({
      northM: fromNorthM + (distanceM * index) / stepCount,
      timestampMs: afterMs + (index + 1) * intervalSec * 1000,
      speedMs,
    }),
  );
}

/** One fix every 2 s at each of the distances north of the harbour. */
export function createFixesAt(
  distancesM: number[],
  overrides: Partial<LocationFix> = {},
): LocationFix[] {
  return distancesM.map((northM, index) =>
    createFix({ northM, timestampMs: Date.now() + (index + 1) * 2000, ...overrides }),
  );
}
