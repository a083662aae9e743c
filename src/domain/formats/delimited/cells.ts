import { parseDecimal } from '../../text/parseDecimal';
import type { Row } from './splitRows';

const COMMENT_START = /^\s*(#|;|\/\/)/;

/** Returns the trimmed cell, or the empty string for an absent column. */
export function getCell(row: Row, index: number | undefined): string {
  return index === undefined ? '' : (row[index] ?? '').trim();
}

export function isCommentRow(row: Row): boolean {
  return COMMENT_START.test(row[0] ?? '');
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

export function hasDecimalPair(row: Row): boolean {
  return !isCommentRow(row) && row.filter(hasDecimals).length >= 2;
}
