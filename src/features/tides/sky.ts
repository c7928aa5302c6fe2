import { getMoonIllumination, getTimes } from 'suncalc';

import type { Position } from '../../lib/geo';
import { DAY_MS, type TimeRange } from '../../lib/time';

const PRINCIPAL_PHASES = ['new', 'first-quarter', 'full', 'last-quarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxing-crescent',
  'waxing-gibbous',
  'waning-gibbous',
  'waning-crescent',
] as const;
type MoonPhase = (typeof PRINCIPAL_PHASES | typeof INTERMEDIATE_PHASES)[number];

/** Returns sunrise to sunset, or which polar condition holds instead. */
export function getDaylight(
  { lat, lon }: Position,
  day: TimeRange,
): TimeRange | 'polarDay' | 'polarNight' {
  const { sunrise, sunset, alwaysDown } = getTimes(
    new Date((day.startMs + day.endMs) / 2),
    lat,
    lon,
  );
  if (sunrise && sunset) return { startMs: sunrise.getTime(), endMs: sunset.getTime() };
  return alwaysDown ? 'polarNight' : 'polarDay';
}

/** Returns the dark parts of `day`. In an Alaskan summer, yesterday's sun sets after midnight. */
export function listNightRanges(position: Position, day: TimeRange): TimeRange[] {
  const daylight = getDaylight(position, day);
  if (typeof daylight === 'string') return daylight === 'polarNight' ? [day] : [];
  const previousDaylight = getDaylight(position, {
    startMs: day.startMs - DAY_MS,
    endMs: day.startMs,
  });
  const previousSunsetMs =
    typeof previousDaylight === 'string' ? day.startMs : previousDaylight.endMs;
  return [
    { startMs: Math.max(day.startMs, previousSunsetMs), endMs: daylight.startMs },
    { startMs: daylight.endMs, endMs: day.endMs },
  ].filter(({ startMs, endMs }) => startMs < endMs);
}

/** A principal phase is named only on the day on which it occurs. */
export function getMoonPhase({ startMs, endMs }: TimeRange): MoonPhase {
  const [startQuarter, endQuarter = 0] = [startMs, endMs].map((timeMs) =>
    Math.floor(getMoonIllumination(new Date(timeMs)).phase * 4),
  );
  return (
    (startQuarter === endQuarter ? INTERMEDIATE_PHASES : PRINCIPAL_PHASES)[endQuarter] ?? 'new'
  );
}
