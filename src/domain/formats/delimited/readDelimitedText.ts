import type { Job } from '../../jobs/job';
import type { PointCollector } from '../PointCollector';
import type { ColumnMapping, ReaderResult } from '../types';
import { createRowReader } from './createRowReader';
import { detectDelimiter, type DelimitedSample } from './detectDelimiter';
import { detectLayout } from './detectLayout';
import { splitRows } from './splitRows';

/** An easting and a northing, or the reverse, next to each other. */
const PROJECTED_PAIR = /(^|[^\d.,])\d{5,8}([.,]\d+)?[\s|]+\d{5,8}/;

export interface DelimitedOptions {
  readonly source: 'txt' | 'rupi';
  readonly columns?: ColumnMapping;
}

export function* readDelimitedText(
  text: string,
  collector: PointCollector,
  { source, columns }: DelimitedOptions,
): Job<ReaderResult> {
  const sample = yield* detectDelimiter(text);
  const layout = detectLayout(sample, columns);
  const { table, headerRowIndex, ambiguity } = layout;
  const readRow = createRowReader(layout, collector, source);
  const declarationRowIndex = sample.isDeclared ? 0 : -1;
  let rowIndex = 0;
  const readChunk = (startIndex: number): number => {
    const { rows, endIndex } = splitRows(text, startIndex, sample.delimiter);
    for (const row of rows) {
      if (rowIndex !== headerRowIndex && rowIndex !== declarationRowIndex) {
        readRow(row, rowIndex + 1);
      }
      rowIndex++;
    }
    collector.flushBatch();
    return endIndex;
  };

  for (let index = 0; index < text.length; index = readChunk(index)) yield index / text.length;
  return { table, emptyReason: ambiguity ?? describeEmptyFile(sample) };
}

function describeEmptyFile({ rows, delimiter }: DelimitedSample): string {
  const lines = rows.flatMap((row) => [row.join('|'), row.join(delimiter)]);
  if (lines.some((line) => PROJECTED_PAIR.test(line))) {
    return 'The coordinates in this file look like projected metres, such as UTM. Get the list with longitude and latitude in degrees (WGS 84).';
  }
  return 'No row has a longitude and a latitude in decimal degrees, such as 11.57549 and 48.13743. Check the columns and the format.';
}
