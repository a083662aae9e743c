import { parseDecimal } from '../text/parseDecimal';
import type { Coordinates } from '../geo/coordinates';

export type Axis = keyof Coordinates;

const HEMISPHERE_SIGNS: Readonly<Record<Axis, Readonly<Record<string, number>>>> = {
  lat: { N: 1, S: -1 },
  lon: { E: 1, W: -1 },
};
const HEMISPHERE_LETTER = /^[NSEW]|[NSEW]$/;
const MINUS_SIGN = /^[-−–—]\s*/;
/** Degrees with an optional mark, then optional minutes and seconds. Keyboards curl the quotes. */
const SEXAGESIMAL_ANGLE =
  /^\+?([\d.,]+)\s*(?:[°º˚]\s*(?:([\d.,]+)\s*(?:['′’‘]\s*(?:([\d.,]+)\s*(?:["″”“]|['′’]{2})?)?)?)?)?$/;
/** Direction marks and zero-width characters, which copied web text often carries. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ENCLOSING_BRACKETS = /^[([]|[)\]]$/g;
const PAIR_SEPARATOR = /\s*[,;/|]\s*|\s+/g;
const DANGLING_DECIMAL_MARK = /^[.,]|[.,]$/;
const WHOLE_NUMBER = /^[-+−]?\d+$/;
const MAX_PAIR_LENGTH = 100;

/**
 * Parses one latitude or longitude: "52.0258", "-4,36", "52.0258° N" or "52°01′33″N". Returns
 * undefined for other text. The range is not checked.
 */
export function parseCoordinate(text: string, axis: Axis): number | undefined {
  const upperCaseText = cleanText(text).toUpperCase();
  const hemisphere = HEMISPHERE_LETTER.exec(upperCaseText)?.[0];
  const signedText = upperCaseText.replace(HEMISPHERE_LETTER, '').trim();
  const angleDeg = parseUnsignedAngle(signedText.replace(MINUS_SIGN, ''));
  if (angleDeg === undefined) return undefined;

  const isNegative = MINUS_SIGN.test(signedText);
  if (hemisphere === undefined) return isNegative ? 0 - angleDeg : angleDeg;
  const sign = HEMISPHERE_SIGNS[axis][hemisphere];
  return sign === undefined || isNegative ? undefined : sign * angleDeg;
}

/**
 * Parses a latitude followed by a longitude, as maps copy them. Returns undefined when the text
 * is a single coordinate, such as "52,4", or can be split in more than one way.
 */
export function parseCoordinatePair(text: string): Coordinates | undefined {
  const pairText = cleanText(text).replace(ENCLOSING_BRACKETS, '');
  if (pairText.length > MAX_PAIR_LENGTH) return undefined;
  if (parseCoordinate(pairText, 'lat') !== undefined) return undefined;

  const pairs = Array.from(pairText.matchAll(PAIR_SEPARATOR)).flatMap((separator) => {
    const latText = pairText.slice(0, separator.index);
    const lonText = pairText.slice(separator.index + separator[0].length);
    if (isSplitNumber(latText, lonText)) return [];
    const lat = parseCoordinate(latText, 'lat');
    const lon = parseCoordinate(lonText, 'lon');
    return lat === undefined || lon === undefined ? [] : [{ lat, lon }];
  });
  return pairs.length === 1 ? pairs[0] : undefined;
}

/** "52. 025" and "52, 025" are more likely one number with a stray space than a position. */
function isSplitNumber(...parts: readonly string[]): boolean {
  return (
    parts.some((part) => DANGLING_DECIMAL_MARK.test(part)) ||
    parts.every((part) => WHOLE_NUMBER.test(part))
  );
}

function parseUnsignedAngle(text: string): number | undefined {
  const match = SEXAGESIMAL_ANGLE.exec(text);
  if (!match) return undefined;
  const [, degreesText = '', minutesText = '0', secondsText = '0'] = match;
  const [degrees, minutes, seconds] = [degreesText, minutesText, secondsText].map(parseDecimal);
  if (degrees === undefined || minutes === undefined || seconds === undefined) return undefined;
  if (minutes >= 60 || seconds >= 60) return undefined;
  // Only the last part may have a fraction: "52.02° 4.36" is two coordinates.
  if (minutes + seconds > 0 && !Number.isInteger(degrees)) return undefined;
  return degrees + minutes / 60 + seconds / 3600;
}

function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}
