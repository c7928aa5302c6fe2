import { createStore, type StoreApi } from 'zustand';

import {
  type ActiveTrip,
  continueTrip,
  createActiveTrip,
  detectInterruption,
  pauseTrip,
  reduceTrip,
  resumeTrip,
  summarizeTrip,
} from './activeTrip';
import {
  deleteTrackPointsAfter,
  findActiveTrip,
  finishTrip,
  insertActiveTrip,
  insertTrackPoints,
  updateActiveTrip,
} from './recordingRepository';
import type { TrackPoint } from './track';
import type { Database } from '../../../db/database';
import { t } from '../../../i18n/translate';
import { createRequiredContext } from '../../../lib/requiredContext';
import { createSerialQueue } from '../../../lib/serialQueue';
import type { LocationFix } from '../../../services/location';
import { useForegroundStore } from '../../../services/useForegroundValue';
import { type FailureStore, runWithBanner } from '../../errors/failureStore';

interface RecorderState {
  trip: ActiveTrip | null;
}

/** Holds the unfinished trip in memory, and writes each change to the database after applying it. */
export interface TripRecorder extends StoreApi<RecorderState> {
  restoreTrip: () => Promise<void>;
  /** Does nothing while a trip is unfinished. */
  startTrip: (options?: { isDemo: boolean }) => Promise<void>;
  /** Resolves with the ID of the ended trip, or null when there was none. */
  endTrip: (endPoint: 'now' | 'interruption') => Promise<string | null>;
  // The following never reject: a failed write goes to the banner and the next write repeats it.
  recordFixes: (fixes: LocationFix[]) => Promise<void>;
  pauseTrip: () => Promise<void>;
  resumeTrip: () => Promise<void>;
  continueTrip: () => Promise<void>;
}

export function createTripRecorder(
  database: Database,
  failures: FailureStore,
  createUuid: () => string,
): TripRecorder {
  const store = createStore<RecorderState>(() => ({ trip: null }));
  const enqueueTask = createSerialQueue();
  const failureTitle = t('trips.saveTrackFailed');
  let unsavedPoints: TrackPoint[] = [];
  let savedTrip: ActiveTrip | null = null;

  async function loadSavedTrip(): Promise<void> {
    savedTrip = await database.read(findActiveTrip);
    unsavedPoints = [];
    store.setState({ trip: savedTrip && detectInterruption(savedTrip, Date.now()) });
  }

  async function saveNewTrip(isDemo: boolean): Promise<void> {
    if (store.getState().trip) return;
    const trip = createActiveTrip(createUuid(), Date.now(), isDemo);
    await database.write((session) => insertActiveTrip(session, trip));
    savedTrip = trip;
    store.setState({ trip });
  }

  async function saveProgress(): Promise<void> {
    const { trip } = store.getState();
    if (!trip || trip === savedTrip) return;
    const points = [...unsavedPoints];
    await database.write(async (session) => {
      await updateActiveTrip(session, trip, savedTrip);
      await insertTrackPoints(session, trip.id, points);
    });
    savedTrip = trip;
    // Fixes that arrived during the write stay unsaved.
    unsavedPoints = unsavedPoints.slice(points.length);
  }

  async function saveEndedTrip(endPoint: 'now' | 'interruption'): Promise<string | null> {
    const { trip } = store.getState();
    if (!trip) return null;
    const points = [...unsavedPoints];
    const interruption = endPoint === 'interruption' ? trip.interruption : null;
    await database.write(async (session) => {
      await insertTrackPoints(session, trip.id, points);
      if (interruption) await deleteTrackPointsAfter(session, trip.id, interruption.endedAtMs);
      await finishTrip(session, trip.id, interruption ?? summarizeTrip(trip, Date.now()));
    });
    unsavedPoints = [];
    store.setState({ trip: null });
    failures.getState().removeFailure(failureTitle);
    return trip.id;
  }

  async function changeTrip(
    getNextTrip: (trip: ActiveTrip, nowMs: number) => ActiveTrip,
  ): Promise<void> {
    const { trip } = store.getState();
    if (!trip) return;
    store.setState({ trip: getNextTrip(trip, Date.now()) });
    await runWithBanner(failures, failureTitle, () => enqueueTask(saveProgress));
  }

  function recordFixes(fixes: LocationFix[]): Promise<void> {
    return changeTrip((previousTrip, nowMs) => {
      let trip = previousTrip;
      for (const fix of fixes) {
        const update = reduceTrip(trip, fix, nowMs);
        trip = update.trip;
        unsavedPoints.push(...update.newPoints);
      }
      return trip;
    });
  }

  return {
    ...store,
    restoreTrip: () => enqueueTask(loadSavedTrip),
    startTrip: (options) => enqueueTask(() => saveNewTrip(options?.isDemo ?? false)),
    endTrip: (endPoint) => enqueueTask(() => saveEndedTrip(endPoint)),
    recordFixes,
    pauseTrip: () => changeTrip(pauseTrip),
    resumeTrip: () => changeTrip(resumeTrip),
    continueTrip: () => changeTrip(continueTrip),
  };
}

export const [TripRecorderContext, useTripRecorder] =
  createRequiredContext<TripRecorder>('TripRecorderContext');

/** Selects a value from the unfinished trip, or returns null when there is none. */
export function useActiveTrip<Value>(selectValue: (trip: ActiveTrip) => Value): Value | null {
  return useForegroundStore(useTripRecorder(), ({ trip }) => trip && selectValue(trip));
}

export function useHasTrip(): boolean {
  return useForegroundStore(useTripRecorder(), ({ trip }) => trip !== null);
}
