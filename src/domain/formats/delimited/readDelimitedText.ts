import type { Job } from '../../jobs/job';
import type { PointCollector } from '../PointCollector';
import type { ColumnMapping, ReaderResult } from '../types';
import { describeEmptyTable } from './describeEmptyTable';
import { detectDelimiter } from './detectDelimiter';
import { detectLayout } from './detectLayout';
import { TableReader } from './TableReader';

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
  const layout = detectLayout(sample.rows, sample.delimiter, columns);
  const reader = new TableReader({ text, sample, layout }, collector, source);
  while (reader.index < text.length) {
    yield reader.index / text.length;
    reader.readChunk();
  }
  return { table: layout.table, emptyReason: describeEmptyTable(sample, layout) };
}
