import { coordinatesSchema, type Coordinates } from '../../domain/geo';
import { foldText } from '../../domain/text';

const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_DEGREE = 3600;
const MAX_POSITION_LENGTH = 100;

const DECIMAL = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?$/;
const SEXAGESIMAL = /^([NSEW+-]?)([\d.]+)(?:°(?:([\d.]+)['′](?:([\d.]+)["”'′]{1,2})?)?)?([NSEW]?)$/;
const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;
const DIGIT = /[\d０-９]/;
const ENCLOSING_PARENTHESES = /^\(([^()]*)\)$/;
const WKT_POINT = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i;

/** Tried in order, so that a comma is a decimal mark when anything else separates the pair. */
const PAIR_SEPARATORS = [';', ', ', ' ', ','];

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER},[+ ]?${NUMBER}(?=$|[,/?&#;(])`;

/** In order of precision. The pair after `@` is the center of the viewport, near the place. */
const URL_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|coordinate)=(?:loc:)?${PAIR}`,
  `(?:/maps/(?:search|place)/|^geo:|[?&]ll=)${PAIR}`,
  `/maps/(?:place/[^/]*/)?@${PAIR}`,
].map((pattern) => new RegExp(pattern));

const ESCAPED_URL_PUNCTUATION = /%(?:20|21|2C|3A|40)/gi;

/** Reads `-34.91`, `-34,91`, `(34.91)`, `34.91 S` and `34°54'36"S`. Returns NaN for anything else. */
function parseDegrees(text: string): number {
  if (text.length > MAX_POSITION_LENGTH) {
    return NaN;
  }

  const compactText = foldText(text.replace(/º/g, '°'))
    .replace(/\s/g, '')
    .replace(/[−–]/, '-')
    .replace(',', '.')
    .replace(ACCOUNTING_NEGATIVE, '-$1$2')
    .toUpperCase();

  if (DECIMAL.test(compactText)) {
    return Number(compactText);
  }

  const [, prefix, degrees, minutes = 0, seconds = 0, suffix] = SEXAGESIMAL.exec(compactText) ?? [];
  const magnitude =
    Number(degrees) + Number(minutes) / MINUTES_PER_DEGREE + Number(seconds) / SECONDS_PER_DEGREE;

  return /[SW-]/.test(`${prefix}${suffix}`) ? -magnitude : magnitude;
}

/**
 * Returns null for no position, which other apps also write as 0,0. Text that is not a coordinate
 * gives a position that fails `isValidPosition`.
 */
export function parsePosition(latitudeText = '', longitudeText = ''): Coordinates | null {
  const lat = parseDegrees(latitudeText);
  const lng = parseDegrees(longitudeText);
  const hasDigits = DIGIT.test(latitudeText + longitudeText);

  return !hasDigits || (lat === 0 && lng === 0) ? null : { lat, lng };
}

function parsePositionPair(text: string): Coordinates | null {
  const point = WKT_POINT.exec(text);

  if (point) {
    return parsePosition(point[2], point[1]);
  }

  // Google Maps on a phone copies a position as `(latitude, longitude)`.
  const pairText = text.replace(ENCLOSING_PARENTHESES, '$1');
  const pair = PAIR_SEPARATORS.map((separator) => pairText.split(separator)).find(
    (parts) => parts.length === 2 && !parts.map(parseDegrees).includes(NaN),
  );

  return pair ? parsePosition(pair[0], pair[1]) : null;
}

function parseUrlPosition(url: string): Coordinates | null {
  const unescapedUrl = url.replace(ESCAPED_URL_PUNCTUATION, decodeURIComponent);
  const match = URL_PATTERNS.map((pattern) => pattern.exec(unescapedUrl)).find(Boolean);

  return match ? parsePosition(match[1], match[2]) : null;
}

/** Reads `latitude, longitude`, WKT's `POINT (longitude latitude)` and a map's URL. */
export function parsePositionText(text = ''): Coordinates | null {
  return text === '' ? null : (parsePositionPair(text) ?? parseUrlPosition(text));
}

export function isValidPosition(position: Coordinates): boolean {
  return coordinatesSchema.safeParse(position).success;
}

/** Returns the first valid candidate, or else the first invalid one, so that it can be reported. */
export function choosePosition(candidates: readonly (Coordinates | null)[]): Coordinates | null {
  const positions = candidates.filter((candidate) => candidate !== null);

  return positions.find(isValidPosition) ?? positions[0] ?? null;
}
