import { getCourseDeg, getGpsStatus } from './gpsStatus';
import { createFix, NOW_MS } from '../../../test/factories/fixes';

const FULL_ACCESS = { permission: 'granted', isPrecise: true, areServicesEnabled: true };

it.each([
  [{ accuracyM: 20 }, 'ready'],
  [{ accuracyM: 21 }, 'searching'],
  [{ timestampMs: NOW_MS - 30_000 }, 'ready'],
  [{ timestampMs: NOW_MS - 30_001 }, 'searching'],
])('a fix with %j is %s', (overrides, expectedStatus) => {
  expect(getGpsStatus(FULL_ACCESS, createFix(overrides), NOW_MS)).toBe(expectedStatus);
});

it('has no course at rest', () => {
  expect(getCourseDeg(createFix({ speedMs: 0.2, headingDeg: 90 }))).toBeNull();
});
