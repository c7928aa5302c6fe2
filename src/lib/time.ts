export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns the calendar month that contains `timeMs`, in the phone's time zone. */
export function getMonthRange(timeMs: number): TimeRange {
  const date = new Date(timeMs);
  return {
    startMs: new Date(date.getFullYear(), date.getMonth()).getTime(),
    endMs: new Date(date.getFullYear(), date.getMonth() + 1).getTime(),
  };
}
