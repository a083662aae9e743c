import type { PointSource } from '../../model/point';
import { normalizeFieldName } from '../fieldNames';
import type { PointCollector } from '../PointCollector';
import { isBlankRow, isCommentRow, startsWithNumber } from './cells';
import { createRowReader, type RowReader } from './createRowReader';
import type { DelimitedSample } from './detectDelimiter';
import { detectLayout, type DetectedLayout } from './detectLayout';
import { isHeaderCandidate, precedesItsCoordinates } from './headerRows';
import { splitRows, type Row } from './splitRows';

/** The rows, header included, from which the layout of a further list is detected. */
const LOOKAHEAD_ROW_COUNT = 20;

export interface Table {
  readonly text: string;
  readonly sample: DelimitedSample;
  /** The layout of the first list. */
  readonly layout: DetectedLayout;
}

/** Reads the rows of one or more lists, each with the columns that its own header names. */
export class TableReader {
  /** Index in the text at which the next chunk starts. */
  index = 0;

  private rowCount = 0;
  private readRow: RowReader;
  private readonly rowReaderByHeader = new Map<string, RowReader>();

  constructor(
    private readonly table: Table,
    private readonly collector: PointCollector,
    private readonly source: PointSource,
  ) {
    const { headerNames } = table.layout.table;
    this.readRow = createRowReader(table.layout, collector, source);
    // A repetition of the first header keeps the columns that the user chose.
    if (headerNames) this.rowReaderByHeader.set(createHeaderKey(headerNames), this.readRow);
  }

  readChunk(): void {
    const { text, sample, layout } = this.table;
    const { rows, endIndex } = splitRows(text, this.index, sample.delimiter);
    const lastLeadingRowNumber = Math.max(layout.headerRowIndex + 1, sample.isDeclared ? 1 : 0);
    this.index = endIndex;
    for (const row of rows) {
      const rowNumber = ++this.rowCount;
      if (rowNumber <= lastLeadingRowNumber) this.skipLeadingRow(row);
      else if (startsWithNumber(row)) this.readRow(row, rowNumber);
      else if (!this.startFurtherList(row, rows)) this.readTextRow(row);
    }
    this.collector.flushBatch();
  }

  /** The delimiter declaration and the header are not counted. */
  private skipLeadingRow(row: Row): void {
    const { sample, layout } = this.table;
    const rowIndex = this.rowCount - 1;
    if (rowIndex === layout.headerRowIndex || (rowIndex === 0 && sample.isDeclared)) return;
    this.collector.skipRow(this.rowCount, findSkipReason(row) ?? 'text above the header');
  }

  private readTextRow(row: Row): void {
    const reason = findSkipReason(row);
    if (reason === undefined) this.readRow(row, this.rowCount);
    else this.collector.skipRow(this.rowCount, reason);
  }

  /** If `row` is a header, switches to its columns and returns true. */
  private startFurtherList(row: Row, chunkRows: readonly Row[]): boolean {
    if (!isHeaderCandidate(row)) return false;
    const key = createHeaderKey(row);
    const readRow = this.rowReaderByHeader.get(key) ?? this.detectRowReader(row, chunkRows);
    if (!readRow) return false;
    this.rowReaderByHeader.set(key, readRow);
    this.readRow = readRow;
    return true;
  }

  /** Returns undefined unless coordinates follow, since a faulty data row can read "North,East". */
  private detectRowReader(header: Row, chunkRows: readonly Row[]): RowReader | undefined {
    const { text, sample } = this.table;
    const rows = chunkRows
      .slice(chunkRows.indexOf(header))
      .concat(splitRows(text, this.index, sample.delimiter).rows)
      .slice(0, LOOKAHEAD_ROW_COUNT);
    if (!precedesItsCoordinates(header, rows)) return undefined;
    return createRowReader(detectLayout(rows, sample.delimiter), this.collector, this.source);
  }
}

function findSkipReason(row: Row): string | undefined {
  if (isCommentRow(row)) return 'comment';
  return isBlankRow(row) ? 'blank row' : undefined;
}

function createHeaderKey(header: Row): string {
  return header.map(normalizeFieldName).join();
}
