import fc from 'fast-check';

import { parseNumber } from './parseNumber';

it.each(['27.5', '27,5', '27 1/2', '27-1/2', '27½', ' 27.50 '])('parses %j as 27.5', (text) => {
  expect(parseNumber(text)).toBe(27.5);
});

it.each([
  ['3/4', 0.75],
  ['.75', 0.75],
  ['0,750', 0.75],
  ['1,250.50', 1250.5],
  ['−0.4', -0.4],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

it.each(['', 'big', '1/0', '271/2', '1e3', '2.7.5', '27 5'])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNull();
});

it('gives a decimal comma the same value as a decimal point', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999),
      (hundredths) =>
        parseNumber((hundredths / 100).toFixed(2).replace('.', ',')) === hundredths / 100,
    ),
    { seed: 1 },
  );
});
