import { FAVOURITES_KEY, STATIONS_KEY, TIDES_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { useSetting } from '../settings/settingsStore';
import { findStationTides, listFavouriteIds, listStations } from './data/tideRepository';
import { listReminders, type TideReminder } from './reminders/reminderRepository';
import type { Station, StationTides } from './tideTypes';

export function useStations(): Station[] | undefined {
  return useDatabaseQuery([STATIONS_KEY], listStations);
}

export function useFavouriteIds(): string[] | undefined {
  return useDatabaseQuery([FAVOURITES_KEY, 'ids'], listFavouriteIds);
}

export function useStationTides(
  stationId: string | null | undefined,
): StationTides | null | undefined {
  return useDatabaseQuery([TIDES_KEY, stationId], async (session) =>
    stationId ? findStationTides(session, stationId) : null,
  );
}

/** Returns the favourite that the user chose for Today, else the first, else null. */
export function getTodayStationId(favouriteIds: string[], chosenId: string | null): string | null {
  return favouriteIds.find((id) => id === chosenId) ?? favouriteIds[0] ?? null;
}

export function useTodayStationId(): string | null | undefined {
  const favouriteIds = useFavouriteIds();
  const chosenId = useSetting('favouriteStationId');
  return favouriteIds && getTodayStationId(favouriteIds, chosenId);
}

export function useStationReminders(stationId: string): TideReminder[] | undefined {
  return useDatabaseQuery([FAVOURITES_KEY, 'reminders'], listReminders)?.filter(
    (reminder) => reminder.stationId === stationId,
  );
}
