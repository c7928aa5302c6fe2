import { DAY_MS, MINUTE_MS, type TimeRange } from './time';

// All zone arithmetic is here. A "wall clock" is a Date whose UTC fields show a zone's local time.
// An undefined `timeZone` means the phone's.

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function getUtcOffsetMs(timeMs: number, timeZone?: string): number {
  if (timeZone === undefined) return -new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  // The text is parsed because formatToParts is unreliable in Hermes on iOS.
  const fields = getFormatter(timeZone).format(timeMs).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields.map(Number);
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS
  );
}

export function toWallClock(timeMs: number, timeZone?: string): Date {
  return new Date(timeMs + getUtcOffsetMs(timeMs, timeZone));
}

/** A repeated local time gives its first instant; a skipped one is moved forward. */
export function fromWallClock(wallClockMs: number, timeZone?: string): number {
  const beforeChangeMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  if (toWallClock(beforeChangeMs, timeZone).getTime() === wallClockMs) return beforeChangeMs;
  const afterChangeMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  return toWallClock(afterChangeMs, timeZone).getTime() === wallClockMs
    ? afterChangeMs
    : beforeChangeMs;
}

/** Returns the local day `dayOffset` days after that of `timeMs`. It can last 23 or 25 hours. */
export function getDayRange(timeMs: number, timeZone?: string, dayOffset = 0): TimeRange {
  const midnightMs = toWallClock(timeMs, timeZone).setUTCHours(24 * dayOffset, 0, 0, 0);
  return {
    startMs: fromWallClock(midnightMs, timeZone),
    endMs: fromWallClock(midnightMs + DAY_MS, timeZone),
  };
}

/** Formats in the phone's zone, with its offset: 2027-06-12T09:41:00-04:00. */
export function toOffsetIsoString(timeMs: number): string {
  const offsetMs = getUtcOffsetMs(timeMs);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${toWallClock(timeMs).toISOString().slice(0, 19)}${offsetMs < 0 ? '-' : '+'}${offset}`;
}
