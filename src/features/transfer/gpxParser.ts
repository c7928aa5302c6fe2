import { SaxesParser } from 'saxes';

import { t } from '../../i18n/translate';
import { isValidPosition, type Position } from '../../lib/geo';
import { ExplainedError } from '../errors/describeError';

const TEXT_ELEMENTS = ['name', 'desc', 'cmt', 'sym', 'type', 'time'] as const;
/** Violations of XML that lose no data, and that real exports contain. */
const TOLERATED_ERROR = /undefined entity|disallowed character\.|text data outside|XML declaration/;
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(\.\d{1,3})?\d*\s*(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

export type GpxTexts = Partial<Record<(typeof TEXT_ELEMENTS)[number], string>>;

/** An element, reported when it closes. A track therefore follows its points and segments. */
export interface GpxElement {
  name: string;
  /** Null when the coordinates are missing or invalid. */
  position: Position | null;
  texts: GpxTexts;
}

interface GpxParser {
  /** Returns the elements that `text` completes. */
  parseChunk: (text: string) => GpxElement[];
  finishParsing: () => void;
}

function parseDegrees(text = ''): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

function parseCoordinates(attributes: Record<string, string>): Position | null {
  const [lat, lon] = [parseDegrees(attributes.lat), parseDegrees(attributes.lon)];
  return isValidPosition({ lat, lon }) ? { lat, lon } : null;
}

/** A time without a zone is UTC, as GPX specifies. Devices write 1970 or earlier for no time. */
export function parseGpxTime(text = ''): number | null {
  const [, date, time, fraction = '', offsetHours, offsetMinutes = '00'] =
    ISO_TIME.exec(text) ?? [];
  const timeMs = Date.parse(
    `${date}T${time}${fraction}${offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'}`,
  );
  return timeMs > 0 ? timeMs : null;
}

/** Reads GPX 1.0 and 1.1 in chunks, ignoring namespaces, element order and unknown elements. */
export function createGpxParser(restoreText: (text: string) => string): GpxParser {
  const parser = new SaxesParser();
  const openElements: GpxElement[] = [];
  const closedElements: GpxElement[] = [];
  let hasRoot = false;
  let isAtEnd = false;
  let text = '';

  function throwParseError(error: Error): never {
    const reason = hasRoot
      ? t(isAtEnd ? 'gpxImport.errors.truncated' : 'gpxImport.errors.damaged', {
          line: parser.line,
        })
      : t('gpxImport.errors.notGpx');
    throw new ExplainedError(error.message, reason);
  }

  parser.on('error', (error) => {
    if (!TOLERATED_ERROR.test(error.message)) throwParseError(error);
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
    if (!hasRoot && name !== 'gpx')
      throwParseError(new Error(`The root element is ${name}, expected gpx`));
    hasRoot = true;
    text = '';
    openElements.push({
      name,
      position: name.endsWith('pt') ? parseCoordinates(tag.attributes) : null,
      texts: {},
    });
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const parent = openElements.at(-1);
    if (!element || !parent) return;
    const textName = TEXT_ELEMENTS.find((name) => name === element.name);
    if (textName) parent.texts[textName] = restoreText(text).trim();
    else closedElements.push(element);
  });

  return {
    parseChunk(chunk) {
      parser.write(chunk);
      return closedElements.splice(0);
    },
    finishParsing() {
      isAtEnd = true;
      parser.close();
    },
  };
}
