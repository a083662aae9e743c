import Papa from 'papaparse';
import { UserFacingError } from '../../model/UserFacingError';
import { formatInteger } from '../../text/format';
import { MAX_ROW_LENGTH } from '../limits';

export const DELIMITERS = ['|', ';', '\t', ','] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export type Row = readonly string[];

export interface RowChunk {
  readonly rows: readonly Row[];
  /** Index in the text at which the next chunk starts. */
  readonly endIndex: number;
}

const CHUNK_LENGTH = 16_384;
/** CR CR LF, which some camera lists use, is one line break. */
const LINE_BREAK = /\r\r?\n|\r|\n/g;

/** Splits the next `CHUNK_LENGTH` characters or so, ending with a whole row, into cells. */
export function splitRows(text: string, startIndex: number, delimiter: Delimiter): RowChunk {
  const lineEndIndex = findLineEnd(text, startIndex + CHUNK_LENGTH);
  const lines = sliceLines(text, startIndex, lineEndIndex);
  const unquotedLines = removeOptionalQuotes(lines, delimiter);
  if (!unquotedLines.includes(' "')) {
    const { data, errors } = parseLines(unquotedLines, delimiter);
    if (errors.length === 0) return { rows: data, endIndex: lineEndIndex };
  }

  // papaparse ignores a quote after a space, and lets an unmatched quote consume the next rows.
  const quotedField = createQuotedFieldPattern(delimiter);
  const endIndex = findRowEnd(text, quotedField, startIndex, lineEndIndex);
  const repairedLines = sliceLines(text, startIndex, endIndex).replace(quotedField, repairField);
  return { rows: parseLines(repairedLines, delimiter).data, endIndex };
}

/**
 * Removes all quotes if each pair encloses a whole field without a delimiter, a line break or a
 * quote. papaparse splits text without quotes about three times faster.
 */
function removeOptionalQuotes(lines: string, delimiter: Delimiter): string {
  if (!lines.includes('"')) return lines;
  const content = `[^"${delimiter}\\n]*`;
  const field = `(?: *"${content}" *|${content})`;
  const areOptional = new RegExp(`^${field}(?:[${delimiter}\\n]${field})*$`).test(lines);
  return areOptional ? lines.split('"').join('') : lines;
}

function parseLines(lines: string, delimiter: Delimiter): Papa.ParseResult<string[]> {
  const result = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
  if (lines.endsWith('\n')) result.data.pop();
  return result;
}

function sliceLines(text: string, startIndex: number, endIndex: number): string {
  if (endIndex - startIndex > CHUNK_LENGTH + MAX_ROW_LENGTH) {
    throw new UserFacingError(
      `A row in this file is longer than the limit of ${formatInteger(MAX_ROW_LENGTH)} characters. Check the format.`,
    );
  }
  const lines = text.slice(startIndex, endIndex);
  if (!lines.includes('\r')) return lines;
  // `split` and `join` are several times faster on Hermes than `replace`, which only CR needs.
  const joinedLines = lines.split('\r\n').join('\n');
  return joinedLines.includes('\r') ? joinedLines.replace(/\r\n?/g, '\n') : joinedLines;
}

/** Returns the index after the first line break at or after `fromIndex`. */
function findLineEnd(text: string, fromIndex: number): number {
  LINE_BREAK.lastIndex = fromIndex;
  return LINE_BREAK.test(text) ? LINE_BREAK.lastIndex : text.length;
}

/**
 * Matches a field that starts with a quote. It captures the preceding delimiter, and then either
 * a correctly quoted field or a field whose quotes are part of its text.
 */
function createQuotedFieldPattern(delimiter: Delimiter): RegExp {
  const quoted = `("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`;
  const literal = `("[^${delimiter}\\r\\n]*)`;
  return new RegExp(`(^|[${delimiter}]) *(?:${quoted}|${literal})`, 'gm');
}

function repairField(_match: string, prefix: string, quoted?: string, literal = ''): string {
  return prefix + (quoted ?? `"${literal.replace(/"/g, '""')}"`);
}

/** Moves `lineEndIndex` forward while it lies inside a quoted field that spans lines. */
function findRowEnd(
  text: string,
  quotedField: RegExp,
  startIndex: number,
  lineEndIndex: number,
): number {
  const token = new RegExp(`${quotedField.source}|${LINE_BREAK.source}`, 'gm');
  token.lastIndex = startIndex;
  while (token.test(text)) {
    const { lastIndex } = token;
    if (lastIndex >= lineEndIndex && '\r\n'.includes(text.charAt(lastIndex - 1))) return lastIndex;
  }
  return text.length;
}
