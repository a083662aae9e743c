import { parseDecimal } from '../text/parseDecimal';
import { KMH_PER_MPH, METERS_PER_FOOT, METERS_PER_MILE } from '../text/units';
import type { TokenReader } from './TokenReader';

/** The factor from each accepted unit to the base unit of a quantity. */
export type UnitFactors = ReadonlyMap<string, number>;

export const ANGLE_UNITS: UnitFactors = new Map([['°', 1]]);
export const LENGTH_UNITS: UnitFactors = new Map([
  ['m', 1],
  ['km', 1000],
  ['ft', METERS_PER_FOOT],
  ['mi', METERS_PER_MILE],
  ['mile', METERS_PER_MILE],
  ['miles', METERS_PER_MILE],
]);
export const SPEED_UNITS: UnitFactors = new Map([
  ['km/h', 1],
  ['kmh', 1],
  ['kph', 1],
  ['mph', KMH_PER_MPH],
]);

const ATTACHED_UNIT_PATTERN = /[a-z/°]*$/i;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Reads a number with an optional unit, and returns it in the base unit. */
export function parseQuantity(
  reader: TokenReader,
  unitFactors: UnitFactors,
  { allowsDecimalComma = true } = {},
): number {
  const first = reader.readToken();
  let text = first.type === 'word' ? first.value : '';
  if (allowsDecimalComma && isDecimalCommaNext(reader)) {
    text += reader.readToken().value + reader.readToken().value;
  }
  const digits = text.replace(ATTACHED_UNIT_PATTERN, '');
  const value = parseDecimal(digits);
  const span = reader.getSpanFrom(first);
  if (value === undefined) throw reader.createError(span, 'Expected a number');
  // "5,000" metres is five thousand to some users and five to others.
  if (unitFactors === LENGTH_UNITS && THOUSANDS_PATTERN.test(digits)) {
    const advice = `Write ${digits.replace(',', '')} or ${digits.replace(',', '.')}.`;
    throw reader.createError(span, 'Unclear comma', advice);
  }

  const unit = text.slice(digits.length).toLowerCase() || readSeparateUnit(reader, unitFactors);
  const factor = unit === undefined ? 1 : unitFactors.get(unit);
  if (factor === undefined) {
    const advice = `Use ${Array.from(unitFactors.keys()).join(', ')} or no unit.`;
    throw reader.createError(span, 'Unknown unit', advice);
  }
  return value * factor;
}

function isDecimalCommaNext(reader: TokenReader): boolean {
  const fraction = reader.peekToken(1);
  return (
    reader.peekToken().type === ',' &&
    fraction.type === 'word' &&
    fraction.start === reader.peekToken(-1).end + 1
  );
}

function readSeparateUnit(reader: TokenReader, unitFactors: UnitFactors): string | undefined {
  return Array.from(unitFactors.keys()).find((unit) => reader.acceptKeyword(unit));
}
