import { createFixFilter } from './fixFilter';
import { createFix, createFixesAt, NOW_MS } from '../../../test/factories/fixes';

function filterFixes(fixes) {
  return createFixFilter()(fixes, NOW_MS + 60_000);
}

it.each([null, -1])('derives 5 m/s from fixes 10 m and 2 s apart when speed is %s', (speedMs) => {
  expect(filterFixes(createFixesAt([0, 10, 20], { speedMs })).at(-1).speedMs).toBeCloseTo(5);
});

it('derives the course when the heading is unknown', () => {
  expect(
    filterFixes(createFixesAt([20, 10, 0], { headingDeg: null })).at(-1).headingDeg,
  ).toBeCloseTo(180);
});

it('derives no speed from a position jump', () => {
  expect(filterFixes(createFixesAt([0, 10, 9000], { speedMs: null })).at(-1).speedMs).toBeNull();
});

it('derives no speed from a fix of 30 minutes ago', () => {
  const fixAtHome = createFix({ northM: 20_000, timestampMs: NOW_MS - 30 * 60_000 });

  expect(filterFixes([fixAtHome, createFix({ speedMs: null })]).at(-1).speedMs).toBeNull();
});

it('sorts a batch and drops its duplicates', () => {
  const [first, second] = createFixesAt([0, 10]);

  expect(filterFixes([second, first, second])).toEqual([first, second]);
});
