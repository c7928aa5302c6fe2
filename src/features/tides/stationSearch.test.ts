import { getBundledStations } from './data/bundledFiles';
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
