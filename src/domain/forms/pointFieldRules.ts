import { MAX_NAME_LENGTH, SPEED_LIMIT_RANGE_KMH } from '../model/point';
import type { Units } from '../model/settings';
import { parseDecimal } from '../text/parseDecimal';
import { convertToKmh, getSpeedUnit } from '../text/units';
import { parseCoordinate, type Axis } from './parseCoordinates';

/** The value that a field's text stands for, or the message to show beside the field. */
export type FieldResult<TValue> =
  | { readonly value: TValue; readonly error?: undefined }
  | { readonly value?: undefined; readonly error: string };

const AXIS_RULES = {
  lat: { label: 'latitude', maxDeg: 90, example: '52.0258' },
  lon: { label: 'longitude', maxDeg: 180, example: '-4.3607' },
} as const;

export function parseNameField(text: string): FieldResult<string> {
  const name = text.trim();
  if (name === '') return { error: 'Enter a name.' };
  if (name.length > MAX_NAME_LENGTH) {
    return { error: `Use at most ${MAX_NAME_LENGTH} characters. This name has ${name.length}.` };
  }
  return { value: name };
}

export function parseCoordinateField(text: string, axis: Axis): FieldResult<number> {
  const { label, maxDeg, example } = AXIS_RULES[axis];
  const value = parseCoordinate(text, axis);
  if (value === undefined) return { error: `Enter the ${label} as a number, such as ${example}.` };
  if (Math.abs(value) > maxDeg) return { error: `Enter a ${label} from -${maxDeg} to ${maxDeg}.` };
  return { value };
}

/** Reads a limit in the user's units and returns it in km/h. Blank text means no limit. */
export function parseSpeedLimitField(text: string, units: Units): FieldResult<number | undefined> {
  if (text.trim() === '') return { value: undefined };
  const unit = getSpeedUnit(units);
  const kmhPerUnit = convertToKmh(1, units);
  const min = Math.ceil(SPEED_LIMIT_RANGE_KMH.min / kmhPerUnit);
  const max = Math.floor(SPEED_LIMIT_RANGE_KMH.max / kmhPerUnit);
  const limit = parseDecimal(text.toLowerCase().replace(unit, ''));
  if (limit === undefined || !Number.isInteger(limit) || limit < min || limit > max) {
    return { error: `Enter a whole number from ${min} to ${max} ${unit}, or leave it empty.` };
  }
  return { value: convertToKmh(limit, units) };
}
