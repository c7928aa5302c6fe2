import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { isFixFresh } from './fixRules';
import { getGpsStatus, type GpsStatus } from './gpsStatus';
import { type LocationState, useLocationTracker } from './locationTracker';
import { getDistanceM, type Position } from '../../lib/geo';
import { SECOND_MS } from '../../lib/time';
import type { LocationFix } from '../../services/location';
import { useClock } from '../../services/useClock';
import { useForegroundStore } from '../../services/useForegroundValue';

const ACCESS_POLL_INTERVAL_MS = 5 * SECOND_MS;
const COARSE_STEP_M = 200;
/** A coarser fix comes from cell towers or an approximate permission. */
const MAX_RECORD_ACCURACY_M = 100;

/** `boat` is the sample trip's simulated position while it plays; `phone` is always the real one. */
type FixSource = 'boat' | 'phone';

function selectFix({ latestFix, sampleFix }: LocationState, source: FixSource): LocationFix | null {
  return source === 'boat' ? (sampleFix ?? latestFix) : latestFix;
}

/** Keeps the GPS on while the calling screen is focused. */
export function useLocationUpdates(): void {
  const tracker = useLocationTracker();
  useFocusEffect(
    useCallback(() => {
      const removeConsumer = tracker.addConsumer();
      // Android's quick settings switch location services without an app state change.
      const intervalId = setInterval(() => {
        const { access, latestFix } = tracker.getState();
        if (getGpsStatus(access, latestFix, Date.now()) !== 'ready') void tracker.refreshAccess();
      }, ACCESS_POLL_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        removeConsumer();
      };
    }, [tracker]),
  );
}

export function useLatestFix(source: FixSource): LocationFix | null {
  return useForegroundStore(useLocationTracker(), (state) => selectFix(state, source));
}

/** Returns the latest fix until it is 30 s old. Re-renders on every fix. */
export function useFreshFix(source: FixSource): LocationFix | null {
  const fix = useLatestFix(source);
  return useClock((nowMs) => fix !== null && isFixFresh(fix, nowMs)) ? fix : null;
}

/** Returns the last known position. Re-renders only after it has moved 200 m. */
export function useCoarsePosition(): Position | null {
  const tracker = useLocationTracker();
  const [position, setPosition] = useState<Position | null>(tracker.getState().latestFix);
  useEffect(
    () =>
      tracker.subscribe(({ latestFix }) => {
        if (latestFix && (!position || getDistanceM(position, latestFix) > COARSE_STEP_M))
          setPosition(latestFix);
      }),
    [tracker, position],
  );
  return position;
}

/** Re-renders only when the status changes, whether a fix or the clock changes it. */
export function useGpsStatus(): GpsStatus {
  const tracker = useLocationTracker();

  function getCurrentStatus(): GpsStatus {
    const { access, latestFix } = tracker.getState();
    return getGpsStatus(access, latestFix, Date.now());
  }

  useForegroundStore(tracker, getCurrentStatus);
  return useClock(getCurrentStatus);
}

/** Returns a function that reads the position to attach to a new record. Never re-renders. */
export function useGetCurrentPosition(source: FixSource): () => Position | null {
  const tracker = useLocationTracker();
  return () => {
    const fix = selectFix(tracker.getState(), source);
    if (!fix || !isFixFresh(fix, Date.now()) || fix.accuracyM > MAX_RECORD_ACCURACY_M) return null;
    return { lat: fix.lat, lon: fix.lon };
  };
}
