export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function isInRange(timeMs: number, { startMs, endMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function widenRange({ startMs, endMs }: TimeRange, marginMs: number): TimeRange {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
}

/** Returns the calendar month that contains `timeMs`, in the phone's time zone. */
export function getMonthRange(timeMs: number): TimeRange {
  const date = new Date(timeMs);
  return {
    startMs: new Date(date.getFullYear(), date.getMonth()).getTime(),
    endMs: new Date(date.getFullYear(), date.getMonth() + 1).getTime(),
  };
}

export function getYearRange(year: number): TimeRange {
  return { startMs: new Date(year, 0).getTime(), endMs: new Date(year + 1, 0).getTime() };
}
