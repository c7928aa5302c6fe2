import { getDaylight, getMoonPhase, listNightRanges } from './sky';
import { getStation } from '../../../test/factories/tides';
import { HOUR_MS } from '../../lib/time';
import { getDayRange } from '../../lib/timeZone';

it.each([
  ['2027-06-21', 'polarDay'],
  ['2027-12-21', 'polarNight'],
])('Prudhoe Bay on %s has a %s', (date, expectedDaylight) => {
  expect(
    getDaylight(getStation('9497645'), getDayRange(Date.parse(date), 'America/Anchorage')),
  ).toBe(expectedDaylight);
});

it('has one short night at Nome, where the June sun sets after midnight', () => {
  const day = getDayRange(Date.parse('2027-06-21'), 'America/Nome');

  const nights = listNightRanges(getStation('9468756'), day);

  expect(
    nights.map(({ startMs, endMs }) =>
      [startMs, endMs].map((timeMs) => Math.floor((timeMs - day.startMs) / HOUR_MS)),
    ),
  ).toEqual([[1, 4]]);
});

it.each([
  ['2024-04-07', 'waning-crescent'],
  ['2024-04-08', 'new'],
  ['2024-04-09', 'waxing-crescent'],
])('names the moon of %s %s', (date, expectedPhase) => {
  expect(getMoonPhase(getDayRange(Date.parse(date), 'UTC'))).toBe(expectedPhase);
});
