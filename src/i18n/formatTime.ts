import { createQuantity, type Quantity } from './formatQuantity';
import { t } from './translate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time';
import { getUtcOffsetMs, toWallClock } from '../lib/timeZone';

let uses24HourClock = false;

/** Called once at startup with the phone's setting. */
export function setUses24HourClock(isEnabled: boolean): void {
  uses24HourClock = isEnabled;
}

const DATE_STYLES = {
  /** Saturday, June 12 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sat, Jun 12 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sat, Jun 12, 2027 */
  shortWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Jun 12, 2027 */
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Jun 12 */
  monthAndDay: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  day: { day: 'numeric' },
  /** June 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// Formatters are slow to construct. They use UTC so that a change of time zone cannot outdate them.
const dateFormatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

const zoneNameFormatters: Record<string, Intl.DateTimeFormat> = {};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatDate(timeMs: number, style: DateStyle, timeZone?: string): string {
  dateFormatters[style] ??= new Intl.DateTimeFormat('en-US', {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return dateFormatters[style].format(toWallClock(timeMs, timeZone));
}

/** Follows the phone's 12- or 24-hour setting. The unit is AM, PM or empty. */
export function formatTime(timeMs: number, timeZone?: string): Quantity {
  const wallClock = toWallClock(timeMs, timeZone);
  const hour = wallClock.getUTCHours();
  const minutes = padTwoDigits(wallClock.getUTCMinutes());
  if (uses24HourClock) return createQuantity(`${padTwoDigits(hour)}:${minutes}`, '');
  return createQuantity(`${hour % 12 || 12}:${minutes}`, t(hour < 12 ? 'time.am' : 'time.pm'));
}

/** Labels an hour from 0 to 24 on an axis. Only multiples of 6 carry AM or PM. */
export function formatHour(hour: number): string {
  if (uses24HourClock) return padTwoDigits(hour);
  if (hour === 12) return t('time.noon');
  const period = t(hour % 24 < 12 ? 'time.am' : 'time.pm');
  return hour % 6 === 0 ? `${hour % 12 || 12} ${period}` : String(hour % 12);
}

/** Returns a name such as "PDT", or null when the zone's clock agrees with the phone's. */
export function formatZoneName(timeMs: number, timeZone: string): string | null {
  if (getUtcOffsetMs(timeMs, timeZone) === getUtcOffsetMs(timeMs)) return null;
  zoneNameFormatters[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: 'numeric',
    timeZoneName: 'short',
  });
  return zoneNameFormatters[timeZone].format(timeMs).split(/\s/).at(-1) ?? timeZone;
}

export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return t('time.justNow');
  if (ageMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

/** Sat, Jun 12 · 8:53 AM */
export function formatDateTime(timeMs: number, style: DateStyle = 'short'): string {
  return `${formatDate(timeMs, style)} · ${formatTime(timeMs).text}`;
}

/** Sat, Jun 12, 2027 · 8:53 AM – 1:05 PM. The end has its own date when it is on another day. */
export function formatTimeSpan(startMs: number, endMs: number): string {
  const isSameDay = formatDate(startMs, 'shortWithYear') === formatDate(endMs, 'shortWithYear');
  return `${formatDateTime(startMs, 'shortWithYear')} – ${isSameDay ? formatTime(endMs).text : formatDateTime(endMs)}`;
}

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: Math.floor(durationSec) % 60,
  };
}

/** 0:48:12 */
export function formatTimer(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** The figure is "4:12" with the unit "h"; the text is "4 h 12 min". */
export function formatDuration(durationSec: number): Quantity {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours === 0 && minutes === 0) return createQuantity(String(seconds), t('time.secondUnit'));
  if (hours === 0) return createQuantity(String(minutes), t('time.minuteUnit'));
  if (minutes === 0) return createQuantity(String(hours), t('time.hourUnit'));
  return {
    value: `${hours}:${padTwoDigits(minutes)}`,
    unit: t('time.hourUnit'),
    text: t('time.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) }),
  };
}
