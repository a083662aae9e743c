import type { Bounds } from '../geo/bounds';
import { tryParseQuery } from './parseQuery';
import type { QueryNode, Span, TextOperator } from './queryNode';
import { getNameSearchText, isKeyword, quoteText, tokenize } from './tokenize';

export function formatBoundsClause({ s, w, n, e }: Bounds): string {
  return `bbox(${s},${w},${n},${e})`;
}

export function formatCategoryClause(name: string, operator: TextOperator = '='): string {
  return `category ${operator} ${quoteText(name)}`;
}

export function replaceSpan(query: string, { start, end }: Span, replacement: string): string {
  return query.slice(0, start) + replacement + query.slice(end);
}

/**
 * Narrows `query` by `clause`, which is one term. The clause replaces an earlier one of its kind,
 * because no point is in two categories, and continues a query that ends in "and", "or" or "not".
 */
export function joinClause(query: string, clause: string): string {
  const text = query.trim();
  const nameSearchText = getNameSearchText(text);
  if (nameSearchText === '') return clause;
  if (nameSearchText !== undefined) return `name ~ ${quoteText(nameSearchText)} and ${clause}`;

  const root = tryParseQuery(text);
  if (!root) {
    const expectsOperand = /(?:\(|[\s()](?:and|or|not))$/i.test(text);
    return expectsOperand ? `${text} ${clause}` : `${text} and ${clause}`;
  }
  const replacedSpan = findReplacedSpan(root, clause);
  if (replacedSpan) return replaceSpan(text, replacedSpan, clause);
  return hasUnenclosedOr(text) ? `(${text}) and ${clause}` : `${text} and ${clause}`;
}

function findReplacedSpan(root: QueryNode, clause: string): Span | undefined {
  const term = tryParseQuery(clause);
  const getOperator = (node: QueryNode): string => ('operator' in node ? node.operator : '');
  const conjuncts = root.kind === 'and' ? root.operands : [root];
  const replaced = conjuncts.find(
    (node) => node.kind === term?.kind && getOperator(node) === getOperator(term),
  );
  return replaced && 'start' in replaced ? replaced : undefined;
}

function hasUnenclosedOr(query: string): boolean {
  let depth = 0;
  for (const token of tokenize(query)) {
    if (token.type === '(') depth++;
    if (token.type === ')') depth--;
    if (depth === 0 && isKeyword(token, 'or')) return true;
  }
  return false;
}
