import type { Position } from '../../lib/geo';
import { escapeMarkup } from '../../lib/markup';

export const GPX_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Wakeline" xmlns="http://www.topografix.com/GPX/1/1">\n';
export const GPX_END = '</gpx>\n';
export const TRACK_END = '</trkseg></trk>\n';
/** The `type` of the first point after a pause, since each trip has only one segment. */
export const RESUME_POINT_TYPE = 'resume';

interface GpxWaypoint extends Position {
  timeMs: number;
  name: string;
  description: string;
  symbol: string;
  type: string;
}

function formatElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeMarkup(text)}</${name}>`;
}

function formatCoordinates(lat: number, lon: number): string {
  // The schema's longitudes exclude +180.
  const lonText = lon.toFixed(7);
  return `lat="${lat.toFixed(7)}" lon="${lonText === '180.0000000' ? '-180' : lonText}"`;
}

export function formatWaypoint({
  lat,
  lon,
  timeMs,
  name,
  description,
  symbol,
  type,
}: GpxWaypoint): string {
  // In the order that the schema requires.
  const elements = {
    time: new Date(timeMs).toISOString(),
    name,
    desc: description,
    sym: symbol,
    type,
  };
  const content = Object.entries(elements).map((entry) => formatElement(...entry));
  return `<wpt ${formatCoordinates(lat, lon)}>${content.join('')}</wpt>\n`;
}

export function formatTrackStart(name: string, description: string): string {
  return `<trk>${formatElement('name', name)}${formatElement('desc', description)}<trkseg>\n`;
}

export function formatTrackPoint(
  lat: number,
  lon: number,
  timeMs: number,
  followsPause: boolean,
): string {
  const type = followsPause ? formatElement('type', RESUME_POINT_TYPE) : '';
  return `<trkpt ${formatCoordinates(lat, lon)}><time>${new Date(timeMs).toISOString()}</time>${type}</trkpt>\n`;
}
