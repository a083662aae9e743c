import type { Job } from '../../jobs/job';
import { hasDecimalPair, hasNumberPair, isBlankRow, isCommentRow } from './cells';
import { DELIMITERS, splitRows, type Delimiter, type Row } from './splitRows';

const SAMPLE_ROW_COUNT = 100;
/** Excel writes `sep=;` and the Sygic converter reads `delimiter=|`. */
const DECLARATION = /^"?(?:sep|delimiter) ?= ?([|;,\t])"?[|;,\t ]*(?:[\r\n]|$)/i;

export interface DelimitedSample {
  readonly delimiter: Delimiter;
  /** True when the first row states the delimiter. */
  readonly isDeclared: boolean;
  /** The first rows of the file. */
  readonly rows: readonly Row[];
}

/** Selects the delimiter that yields the most coordinate pairs; a tie follows `DELIMITERS`. */
export function* detectDelimiter(text: string): Job<DelimitedSample> {
  const declaredDelimiter = DECLARATION.exec(text)?.[1];
  const isDeclared = declaredDelimiter !== undefined;
  let bestSample: DelimitedSample = { delimiter: ',', isDeclared, rows: [] };
  let bestScore = -1;

  for (const delimiter of DELIMITERS) {
    if (isDeclared && delimiter !== declaredDelimiter) continue;
    const rows = selectSampleRows(splitRows(text, 0, delimiter).rows);
    const score = rows.reduce((sum, row) => sum + scoreRow(row), 0);
    if (score > bestScore) {
      bestSample = { delimiter, isDeclared, rows };
      bestScore = score;
    }
    yield 0;
  }
  return bestSample;
}

/** A licence in comments may precede the table, and does not count towards the sample. */
function selectSampleRows(rows: readonly Row[]): readonly Row[] {
  const firstIndex = rows.findIndex((row) => !isCommentRow(row) && !isBlankRow(row));
  return rows.slice(0, firstIndex + SAMPLE_ROW_COUNT);
}

/** One row of a stronger kind outweighs a whole sample of the weaker kind. */
function scoreRow(row: Row): number {
  if (row.length < 2 || isCommentRow(row)) return 0;
  if (hasDecimalPair(row)) return (SAMPLE_ROW_COUNT + 1) ** 2;
  return hasNumberPair(row) ? SAMPLE_ROW_COUNT + 1 : 1;
}
