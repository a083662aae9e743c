import { formatInteger } from '../text/format';
import { parseTerm } from './parseTerm';
import { createSyntaxError, QueryError } from './QueryError';
import type { QueryNode } from './queryNode';
import { getNameSearchText } from './tokenize';
import { TokenReader } from './TokenReader';

const MAX_QUERY_LENGTH = 2000;
const MAX_NESTING_DEPTH = 64;

/**
 * Parses a name search, or an expression of this grammar. Throws a `QueryError` at the first error.
 *
 *     disjunction = conjunction { "or" conjunction }
 *     conjunction = operand { "and" operand }
 *     operand     = "not" operand | "(" disjunction ")" | term
 */
export function parseQuery(query: string): QueryNode {
  if (query.length > MAX_QUERY_LENGTH) {
    const span = { start: MAX_QUERY_LENGTH, end: query.length };
    const advice = `Use at most ${formatInteger(MAX_QUERY_LENGTH)} characters.`;
    throw createSyntaxError(query, span, 'The search gets too long', advice);
  }
  const value = getNameSearchText(query);
  if (value !== undefined)
    return { kind: 'name', operator: '~', value, start: 0, end: query.length };

  const reader = new TokenReader(query);
  const root = parseDisjunction(reader, 0);
  expectGroupEnd(reader, 'end');
  return root;
}

/** Returns undefined for an invalid query. */
export function tryParseQuery(query: string): QueryNode | undefined {
  try {
    return parseQuery(query);
  } catch (error) {
    if (error instanceof QueryError) return undefined;
    throw error;
  }
}

function parseDisjunction(reader: TokenReader, depth: number): QueryNode {
  return parseChain(reader, 'or', () =>
    parseChain(reader, 'and', () => parseOperand(reader, depth)),
  );
}

function parseChain(
  reader: TokenReader,
  kind: 'and' | 'or',
  parseItem: () => QueryNode,
): QueryNode {
  const first = parseItem();
  const operands = [first];
  while (reader.acceptKeyword(kind)) operands.push(parseItem());
  return operands.length === 1 ? first : { kind, operands };
}

function parseOperand(reader: TokenReader, depth: number): QueryNode {
  if (depth > MAX_NESTING_DEPTH) {
    throw reader.createError(reader.peekToken(-1), `More than ${MAX_NESTING_DEPTH} nested levels`);
  }
  if (reader.acceptKeyword('not')) return { kind: 'not', operand: parseOperand(reader, depth + 1) };
  if (reader.peekToken().type !== '(') return parseTerm(reader);

  reader.readToken();
  const group = parseDisjunction(reader, depth + 1);
  expectGroupEnd(reader, ')');
  return group;
}

function expectGroupEnd(reader: TokenReader, type: ')' | 'end'): void {
  const isAfterText =
    reader.peekToken(-1).type === 'word' && !/\d/.test(reader.peekToken(-1).value);
  const token = reader.readToken();
  if (token.type === type) return;
  if (token.type === 'end') throw reader.createError(token, 'Expected “)”');
  if (token.type === ')') throw reader.createError(token, 'Unmatched “)”');
  const advice = isAfterText ? 'Put text with spaces in quotes.' : '';
  throw reader.createError(token, 'Expected “and” or “or”', advice);
}
