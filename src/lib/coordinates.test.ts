import fc from 'fast-check';

import { formatPosition, parsePosition } from './coordinates';
import { getDistanceM } from './geo';

it('formats degrees and decimal minutes', () => {
  expect(formatPosition({ lat: 41.441, lon: -71.363 })).toBe('41° 26.460′ N, 71° 21.780′ W');
});

it('carries rounded minutes into the degrees', () => {
  expect(formatPosition({ lat: 27.9999999, lon: 1 })).toBe('28° 00.000′ N, 1° 00.000′ E');
});

it.each([
  '41.441, -71.363',
  '41.441,-71.363',
  '(41.441, −71.363)',
  '41,441 -71,363',
  '41.441N 71.363W',
  '71.363 W, 41.441 N',
  'Lat: 41.441 Long: -71.363',
  '41° 26.460′ N, 71° 21.780′ W',
  '41 26.46 north 71 21.78 west',
  'N41 26.460 W071 21.780',
  '41-26.46N 071-21.78W',
  '41 26.46, -71 21.78',
  `41°26'27.6"N 71°21'46.8"W`,
  ' 41°26’27.6”N\n71°21’46.8”W ',
])('parses %j', (text) => {
  expect(parsePosition(text)).toEqual({
    position: { lat: expect.closeTo(41.441, 6), lon: expect.closeTo(-71.363, 6) },
  });
});

it.each([
  ['41.44, -71.36', { lat: 41.44, lon: -71.36 }],
  ['41, -71', { lat: 41, lon: -71 }],
  [`-0° 30', -0° 15'`, { lat: -0.5, lon: -0.25 }],
])('parses %j exactly', (text, position) => {
  expect(parsePosition(text)).toEqual({ position });
});

it.each([
  ['', 'unreadable'],
  ['41.441', 'unreadable'],
  ['Brenton Reef', 'unreadable'],
  ['41.4 N 71.3 S', 'unreadable'],
  ['41.5 26 N 71 21 W', 'unreadable'],
  ['-41.4 N 71.3 W', 'unreadable'],
  ['41 60.0 N 71 21 W', 'minutesRange'],
  ['41 26.46 71 21.78', 'missingHemispheres'],
  ['-122.4, 37.8', 'latitudeRange'],
  ['41, 181', 'longitudeRange'],
])('rejects %j as %s', (text, error) => {
  expect(parsePosition(text)).toEqual({ error });
});

it('parses any formatted position to within 2 m', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(positions, (position) => {
      expect(getDistanceM(parsePosition(formatPosition(position)).position, position)).toBeLessThan(
        2,
      );
    }),
    { seed: 1 },
  );
});
