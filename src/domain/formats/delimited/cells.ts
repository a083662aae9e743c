import { parseDecimal } from '../../text/parseDecimal';
import type { Row } from './splitRows';

const COMMENT_START = /^\s*(#|;|\/\/)/;
const DECIMAL_PAIR = /(^|[^\d.])\d{1,3}\.\d+[ ,]+-?\d{1,3}\.\d/;

/** Returns the trimmed cell, or the empty string for an absent column. */
export function getCell(row: Row, index: number | undefined): string {
  return index === undefined ? '' : (row[index] ?? '').trim();
}

export function isCommentRow(row: Row): boolean {
  return COMMENT_START.test(row[0] ?? '');
}

/** A fast test that is true for most data rows, and for no comment, blank row or header. */
export function startsWithNumber(row: Row): boolean {
  const character = row[0]?.[0] ?? '';
  return character === '-' || (character >= '0' && character <= '9');
}

export function isBlankRow(row: Row): boolean {
  return row.every((cell) => cell.trim() === '');
}

export function isNumber(cell: string): boolean {
  return parseDecimal(cell) !== undefined;
}

/** Real coordinates have decimals; identifiers, type codes and limits do not. */
export function hasDecimals(cell: string): boolean {
  return /[.,]\d/.test(cell) && isNumber(cell);
}

export function hasNumberPair(row: Row): boolean {
  return !isCommentRow(row) && row.filter(isNumber).length >= 2;
}

/** Such as "48.1, 11.5" copied from a map, or "POINT (11.5 48.1)". */
export function hasPairInOneCell(row: Row): boolean {
  return !isCommentRow(row) && row.some((cell) => DECIMAL_PAIR.test(cell));
}

export function hasDecimalPair(row: Row): boolean {
  return !isCommentRow(row) && row.filter(hasDecimals).length >= 2;
}

/** iGO rows may end in a comment, as in `270 // bridge`. */
export function splitInlineComment(cell: string): { value: string; comment: string } {
  const index = cell.indexOf('//');
  if (index === -1) return { value: cell, comment: '' };
  return { value: cell.slice(0, index).trim(), comment: cell.slice(index + 2).trim() };
}
