import type { Catch } from './catchRecord';
import { STATIONS_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { joinDetails, t } from '../../i18n/translate';
import { findStation } from '../tides/data/tideRepository';
import { getStationTitle } from '../tides/stationName';

/** Returns the caption of a catch's tide: "Tide · Newport, RI · Estimated". */
export function useTideSource({ tideStationId, isTideEstimated }: Catch): string {
  const station = useDatabaseQuery([STATIONS_KEY, tideStationId], async (session) =>
    tideStationId === null ? null : findStation(session, tideStationId),
  );
  return joinDetails(
    t('catches.tide'),
    station && getStationTitle(station),
    isTideEstimated && t('tides.estimated'),
  );
}
