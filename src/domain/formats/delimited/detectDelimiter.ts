import type { Job } from '../../jobs/job';
import { hasDecimalPair, hasNumberPair } from './cells';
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
    const rows = splitRows(text, 0, delimiter).rows.slice(0, SAMPLE_ROW_COUNT);
    const score = rows.reduce((sum, row) => sum + scoreRow(row), 0);
    if (score > bestScore) {
      bestSample = { delimiter, isDeclared, rows };
      bestScore = score;
    }
    yield 0;
  }
  return bestSample;
}

/** One row of a stronger kind outweighs a whole sample of the weaker kind. */
function scoreRow(row: Row): number {
  if (hasDecimalPair(row)) return (SAMPLE_ROW_COUNT + 1) ** 2;
  if (hasNumberPair(row)) return SAMPLE_ROW_COUNT + 1;
  return row.length >= 2 ? 1 : 0;
}
