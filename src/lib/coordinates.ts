import type { Position } from './geo';

export type PositionError =
  'unreadable' | 'latitudeRange' | 'longitudeRange' | 'minutesRange' | 'missingHemispheres';
export type PositionResult = { position: Position } | { error: PositionError };

interface Angle {
  /** Degrees, then optional minutes and seconds, as typed. */
  numbers: string[];
  hemisphere?: string;
}

const THOUSANDTHS_PER_DEGREE = 60_000;
const TOKEN = /[NSEW]|[+-]?\d+(?:\.\d+)?/g;
const SEPARATORS_ONLY = /^[\s,;:/()°º˚*'′’‘´`"″”“]*$/;

/** Formats as degrees and decimal minutes: `41° 26.460′ N, 71° 21.780′ W`. */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatAngle(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

function formatAngle(angleDeg: number): string {
  // Rounding before the split carries 59.9999′ into the degrees.
  const thousandths = Math.round(Math.abs(angleDeg) * THOUSANDTHS_PER_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_PER_DEGREE) / 1000;
  return `${degrees}° ${minutes.toFixed(3).padStart(6, '0')}′`;
}

/**
 * Parses decimal degrees, degrees-minutes or degrees-minutes-seconds, with signs or hemispheres.
 * geo-coordinates-parser is unsuitable: it reads "41.44, -71.36" as 41° 44′, 71° 36′.
 */
export function parsePosition(text: string): PositionResult {
  const angles = splitAngles(normalizePositionText(text));
  if (!angles?.every(isWellFormed)) return { error: 'unreadable' };

  const [first, second] = angles;
  const [latAngle, lonAngle] = isEastOrWest(first) ? [second, first] : [first, second];
  if (isEastOrWest(latAngle) || (lonAngle.hemisphere && !isEastOrWest(lonAngle))) {
    return { error: 'unreadable' };
  }
  const minutesAndSeconds = angles.flatMap((angle) => angle.numbers.slice(1));
  if (minutesAndSeconds.some((number) => Number(number) >= 60)) return { error: 'minutesRange' };

  // Unsigned decimal degrees mean north and east. Minutes are copied from a display with letters.
  const hasDirection = angles.some(
    ({ numbers, hemisphere }) => hemisphere ?? /^[+-]/.test(numbers.join()),
  );
  if (minutesAndSeconds.length > 0 && !hasDirection) return { error: 'missingHemispheres' };

  const position = { lat: toDegrees(latAngle), lon: toDegrees(lonAngle) };
  if (Math.abs(position.lat) > 90) return { error: 'latitudeRange' };
  if (Math.abs(position.lon) > 180) return { error: 'longitudeRange' };
  return { position };
}

function normalizePositionText(text: string): string {
  const normalizedText = text
    .toUpperCase()
    .replace(/LATITUDE|LONGITUDE|LAT|LONG|LON|LNG|DEG/g, ' ')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/[−–—]/g, '-');
  // Notices to Mariners write 41-26.46N, where the hyphen is a separator and not a sign.
  const hasHemispheres = /[NSEW]/.test(normalizedText);
  const spacedText = hasHemispheres ? normalizedText.replace(/(\d)-/g, '$1 ') : normalizedText;
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? spacedText.replace(/(\d),(\d)/g, '$1.$2') : spacedText;
}

function splitAngles(text: string): [Angle, Angle] | null {
  if (!SEPARATORS_ONLY.test(text.replace(TOKEN, ''))) return null;
  const hemispheres = text.match(/[NSEW]/g) ?? [];
  const [before = [], between = [], after = []] = text
    .split(/[NSEW]/)
    .map((part): string[] => part.match(TOKEN) ?? []);

  if (hemispheres.length === 0 && before.length % 2 === 0) {
    const middleIndex = before.length / 2;
    return [{ numbers: before.slice(0, middleIndex) }, { numbers: before.slice(middleIndex) }];
  }
  if (hemispheres.length !== 2 || (before.length > 0 && after.length > 0)) return null;
  const isPrefixed = before.length === 0;
  return [
    { numbers: isPrefixed ? between : before, hemisphere: hemispheres[0] },
    { numbers: isPrefixed ? after : between, hemisphere: hemispheres[1] },
  ];
}

/** Only the degrees may have a sign, and only the last number a fraction. */
function isWellFormed({ numbers, hemisphere }: Angle): boolean {
  const text = numbers.join(' ');
  const contradictsHemisphere = text.startsWith('-') && (hemisphere === 'N' || hemisphere === 'E');
  return /^[+-]?\d+( \d+){0,2}(\.\d+)?$/.test(text) && !contradictsHemisphere;
}

function isEastOrWest({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

function toDegrees({ numbers, hemisphere }: Angle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  const isNegative = hemisphere === 'S' || hemisphere === 'W' || numbers[0]?.startsWith('-');
  return isNegative ? -magnitude : magnitude;
}
