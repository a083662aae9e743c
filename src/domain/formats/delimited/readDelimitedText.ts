import type { Job } from '../../jobs/job';
import type { PointCollector } from '../PointCollector';
import type { ColumnMapping, ReaderResult } from '../types';
import { createRowReader } from './createRowReader';
import { describeEmptyTable } from './describeEmptyTable';
import { detectDelimiter } from './detectDelimiter';
import { detectLayout } from './detectLayout';
import { splitRows } from './splitRows';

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
  const { table, headerRowIndex } = layout;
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
  return { table, emptyReason: describeEmptyTable(sample, layout) };
}
