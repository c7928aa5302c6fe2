import { DAY_MS, HOUR_MS } from './time';
import { fromWallClock, toWallClock } from './timeZone';

// A calendar date is text of the form YYYY-MM-DD. It is the same date in every time zone.

export function toCalendarDate(timeMs: number): string {
  return toWallClock(timeMs).toISOString().slice(0, 10);
}

/** Returns the instant at which the phone's clock shows `hour` on `date`. */
export function fromCalendarDate(date: string, hour = 12): number {
  return fromWallClock(Date.parse(date) + hour * HOUR_MS);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
