import { HOUR_MS } from './time';
import { getDayRange } from './timeZone';

it.each([
  ['America/New_York', '2027-03-14T15:00Z', '2027-03-14T05:00Z', 23],
  ['America/New_York', '2026-11-01T15:00Z', '2026-11-01T04:00Z', 25],
  ['America/Havana', '2027-03-14T15:00Z', '2027-03-14T05:00Z', 23],
  ['Pacific/Honolulu', '2027-06-12T09:59Z', '2027-06-11T10:00Z', 24],
  ['Pacific/Kiritimati', '2027-06-12T10:00Z', '2027-06-12T10:00Z', 24],
])(
  'in %s the day of %s starts at %s and lasts %d hours',
  (timeZone, time, expectedStart, expectedHours) => {
    const startMs = Date.parse(expectedStart);

    expect(getDayRange(Date.parse(time), timeZone)).toEqual({
      startMs,
      endMs: startMs + expectedHours * HOUR_MS,
    });
  },
);
