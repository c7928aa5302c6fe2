import fc from 'fast-check';

import { createNumberSchema, toNumberText } from './measurementFields';

const fields = fc
  .constantFrom('in', 'cm', 'lb', 'kg', 'gal', 'l', 'ft', 'm')
  .map((unit) => ({ unit, max: 1e6 }));

it('shows any typed value again as it was typed', () => {
  fc.assert(
    fc.property(fields, fc.nat(99_999), (field, hundredths) => {
      const text = String(hundredths / 100);
      return toNumberText(createNumberSchema(field, null).parse(text), field) === text;
    }),
    { seed: 1 },
  );
});

it('returns any unedited value exactly', () => {
  fc.assert(
    fc.property(
      fields,
      fc.double({ min: 0, max: 1000, noNaN: true }),
      (field, value) =>
        createNumberSchema(field, value).parse(toNumberText(value, field)) === value,
    ),
    { seed: 1 },
  );
});

it.each(['$120', '120 hrs'])('reads %j as 120 in a field without a unit', (text) => {
  expect(createNumberSchema({ max: 1000 }, null).parse(text)).toBe(120);
});
