import { TOLERANCE_RANGE_M } from '../duplicates/findDuplicates';
import { ANGLE_UNITS, LENGTH_UNITS, parseQuantity, SPEED_UNITS } from './parseQuantity';
import type {
  BoundsTerm,
  DuplicateTerm,
  NumberField,
  NumberOperator,
  NumberTerm,
  Term,
  TextOperator,
  TextTerm,
} from './queryNode';
import { isKeyword, type Token } from './tokenize';
import type { TokenReader } from './TokenReader';

const NUMBER_OPERATORS: readonly NumberOperator[] = ['<', '<=', '>', '>=', '=', '!='];
const TEXT_OPERATORS: readonly TextOperator[] = ['=', '!=', '~'];
const UNITS_BY_FIELD = {
  lat: ANGLE_UNITS,
  lon: ANGLE_UNITS,
  limit: SPEED_UNITS,
  dist: LENGTH_UNITS,
};

const FIELD_ADVICE = 'Use name, category, limit, lat, lon, dist, bbox or dup.';
const DISTANCE_ADVICE = 'Write it as dist(gps) < 500.';
const BOUNDS_ADVICE = 'Write it as bbox(south, west, north, east).';
const DUPLICATE_ADVICE = 'Write it as dup(10).';

/** Reads one comparison or function call. */
export function parseTerm(reader: TokenReader): Term {
  const first = reader.readToken();
  if (first.type !== 'word' || isKeyword(first, 'and', 'or')) {
    throw reader.createError(first, 'Expected a condition', FIELD_ADVICE);
  }
  const field = first.value.toLowerCase();
  switch (field) {
    case 'name':
    case 'category':
      return parseTextTerm(reader, first, field);
    case 'lat':
    case 'lon':
    case 'limit':
      return parseNumberTerm(reader, first, field);
    case 'dist':
      skipGpsArgument(reader);
      return parseNumberTerm(reader, first, field);
    case 'bbox':
      return parseBoundsTerm(reader, first);
    case 'dup':
      return parseDuplicateTerm(reader, first);
    default:
      throw reader.createError(first, 'Unknown word', `${FIELD_ADVICE} Put a name in quotes.`);
  }
}

function parseOperator<TOperator extends string>(
  reader: TokenReader,
  field: string,
  operators: readonly TOperator[],
): TOperator {
  const token = reader.readToken();
  const isOperator = token.type === 'operator';
  const operator = operators.find((candidate) => isOperator && candidate === token.value);
  if (operator !== undefined) return operator;
  const problem = isOperator
    ? `“${token.value}” does not work on ${field}`
    : 'Expected a comparison';
  throw reader.createError(token, problem, `Use one of ${operators.join('  ')}`);
}

function parseTextTerm(reader: TokenReader, first: Token, kind: TextTerm['kind']): TextTerm {
  const operator = parseOperator(reader, kind, TEXT_OPERATORS);
  const token = reader.readToken();
  const isText = token.type === 'string' || token.type === 'word';
  if (!isText || isKeyword(token, 'and', 'or', 'not')) {
    throw reader.createError(token, 'Expected a word or text in quotes');
  }
  return { kind, operator, value: token.value, ...reader.getSpanFrom(first) };
}

function parseNumberTerm(reader: TokenReader, first: Token, kind: NumberField): NumberTerm {
  const operator = parseOperator(reader, kind, NUMBER_OPERATORS);
  const value = parseQuantity(reader, UNITS_BY_FIELD[kind]);
  return { kind, operator, value, ...reader.getSpanFrom(first) };
}

function skipGpsArgument(reader: TokenReader): void {
  reader.expectSymbol('(', DISTANCE_ADVICE);
  if (!reader.acceptKeyword('gps')) {
    throw reader.createError(reader.peekToken(), 'Expected “gps”', DISTANCE_ADVICE);
  }
  reader.expectSymbol(')', DISTANCE_ADVICE);
}

function parseBoundsTerm(reader: TokenReader, first: Token): BoundsTerm {
  function parseEdge(separator: '(' | ',', name: string, min: number, max: number): number {
    reader.expectSymbol(separator, BOUNDS_ADVICE);
    const token = reader.peekToken();
    const value = parseQuantity(reader, ANGLE_UNITS, { allowsDecimalComma: false });
    if (value >= min && value <= max) return value;
    throw reader.createError(token, `${name} must be from ${min} to ${max}`, BOUNDS_ADVICE);
  }

  const s = parseEdge('(', 'South', -90, 90);
  const w = parseEdge(',', 'West', -180, 180);
  const n = parseEdge(',', 'North', s, 90);
  const e = parseEdge(',', 'East', -180, 180);
  reader.expectSymbol(')', BOUNDS_ADVICE);
  return { kind: 'bbox', bounds: { s, w, n, e }, ...reader.getSpanFrom(first) };
}

function parseDuplicateTerm(reader: TokenReader, first: Token): DuplicateTerm {
  reader.expectSymbol('(', DUPLICATE_ADVICE);
  const token = reader.peekToken();
  const toleranceM = parseQuantity(reader, LENGTH_UNITS);
  const { min, max } = TOLERANCE_RANGE_M;
  if (toleranceM < min || toleranceM > max) {
    throw reader.createError(token, `Expected ${min} to ${max} metres`);
  }
  reader.expectSymbol(')', DUPLICATE_ADVICE);
  return { kind: 'dup', toleranceM, ...reader.getSpanFrom(first) };
}
