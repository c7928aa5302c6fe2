import { parseMeasurement } from './parseMeasurement';
import { convertFromSi } from './units';

it.each([
  ['27', 27, 'in'],
  ['27 1/2"', 27.5, 'in'],
  ['27 Inches', 27, 'in'],
  ['2 ft', 24, 'in'],
  ['127cm', 50, 'in'],
  ['1,2 m', 120, 'cm'],
  ['21’ 6”', 21.5, 'ft'],
  [`21'6`, 21.5, 'ft'],
  ['12#', 12, 'lb'],
  ['8 lb 4 oz', 8.25, 'lb'],
  ['8lbs. 4oz.', 8.25, 'lb'],
  ['2kg', 4.409, 'lb'],
  ['60 gal', 227.125, 'l'],
])('parses %j as %d %s', (text, expectedValue, unit) => {
  expect(convertFromSi(parseMeasurement(text, unit), unit)).toBeCloseTo(expectedValue);
});

it.each([
  ['8 lb', 'in'],
  ['8 lb 4 oz', 'in'],
  ['8 lb 40 oz', 'lb'],
  ['7-8', 'lb'],
  ['45 mm', 'cm'],
])('rejects %j for a field in %s', (text, unit) => {
  expect(parseMeasurement(text, unit)).toBeNull();
});
