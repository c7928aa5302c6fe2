import { getBundledStations } from './data/bundledFiles';
import { toDisplayName } from './stationName';
import { createStationSearch, sortStations } from './stationSearch';

const searchStations = createStationSearch(getBundledStations());

it.each([
  'st petersburg',
  'PETERSBURG, ST.',
  'saint pete',
  'petersburg florida',
  'fl petersburg',
  '8726520',
])('"%s" finds St. Petersburg', (query) => {
  expect(searchStations(query).map(({ name }) => name)).toContain('St. Petersburg');
});

it('sorts matches nearest first', () => {
  const [nearest] = sortStations(searchStations('portland'), { lat: 45.5, lon: -122.7 });

  expect(nearest.state).toBe('OR');
});

it.each([
  ['NEWPORT', 'Newport'],
  ['SAN FRANCISCO (Golden Gate)', 'San Francisco (Golden Gate)'],
  ['CBBT, CHESAPEAKE CHANNEL', 'CBBT, Chesapeake Channel'],
  ['Fort Matanzas, ICWW', 'Fort Matanzas, ICWW'],
])('displays %s as %s', (noaaName, expectedName) => {
  expect(toDisplayName(noaaName)).toBe(expectedName);
});
