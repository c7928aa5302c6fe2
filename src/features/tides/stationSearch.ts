import { degreesToRadians } from '@turf/helpers';
import { least, sort } from 'd3-array';

import type { Station } from './tideTypes';
import { stationSynonyms } from '../../i18n/en/stationSynonyms';
import { type Position, unwrapLongitude } from '../../lib/geo';
import { toSearchWords } from '../../lib/searchText';

/** Returns a function that ranks stations by distance from `origin`, without trigonometry. */
function createDistanceRanker(origin: Position): (station: Station) => number {
  const lonScale = Math.cos(degreesToRadians(origin.lat));
  return ({ lat, lon }) =>
    (lat - origin.lat) ** 2 + (unwrapLongitude(lon - origin.lon, 0) * lonScale) ** 2;
}

export function findNearestStation(stations: Station[], origin: Position): Station | undefined {
  return least(stations, createDistanceRanker(origin));
}

/** Sorts nearest first, or by name when there is no `origin`. */
export function sortStations(stations: Station[], origin: Position | null): Station[] {
  return origin
    ? sort(stations, createDistanceRanker(origin))
    : sort(stations, (station) => station.name);
}

/** Indexes `stations`. A station matches when each word of the query begins one of its words. */
export function createStationSearch(stations: Station[]): (query: string) => Station[] {
  const searchTexts = stations.map(({ id, name, state }) => {
    const words = toSearchWords(`${name} ${state} ${id}`);
    return ` ${words.join(' ')} ${words.map((word) => stationSynonyms[word] ?? '').join(' ')}`;
  });
  return (query) => {
    const prefixes = toSearchWords(query).map((word) => ` ${word}`);
    return stations.filter((_station, index) =>
      prefixes.every((prefix) => searchTexts[index]?.includes(prefix)),
    );
  };
}
