import { toDisplayName } from './stationName';

it.each([
  ['NEWPORT', 'Newport'],
  ['SAN FRANCISCO (Golden Gate)', 'San Francisco (Golden Gate)'],
  ['CBBT, CHESAPEAKE CHANNEL', 'CBBT, Chesapeake Channel'],
  ['Fort Matanzas, ICWW', 'Fort Matanzas, ICWW'],
])('displays %s as %s', (noaaName, expectedName) => {
  expect(toDisplayName(noaaName)).toBe(expectedName);
});
