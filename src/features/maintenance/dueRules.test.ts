import { getDueState } from './dueRules';
import { createMaintenance } from '../../../test/factories/log';

const OIL_EVERY_100_HOURS = { engineHours: 120, intervalHours: 100 };

it.each([
  [{ ...OIL_EVERY_100_HOURS, meterHours: 221 }, 'Overdue'],
  [{ ...OIL_EVERY_100_HOURS, meterHours: 212 }, 'In 8 h'],
  [{ ...OIL_EVERY_100_HOURS, meterHours: 221, nextDueOn: '2028-01-01' }, 'Overdue'],
  [{ nextDueOn: '2027-06-11' }, 'Overdue'],
  [{ nextDueOn: '2027-06-12' }, 'Due now'],
  [{ nextDueOn: '2027-06-24' }, 'In 12 days'],
  [{ nextDueOn: '2027-07-13' }, 'Scheduled'],
])('on 2027-06-12 a task with %j is "%s"', (overrides, expectedLabel) => {
  expect(
    getDueState(createMaintenance({ meterHours: null, ...overrides }), '2027-06-12').label,
  ).toBe(expectedLabel);
});
