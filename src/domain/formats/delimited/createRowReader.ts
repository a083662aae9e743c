import type { PointSource } from '../../model/point';
import type { PointCollector } from '../PointCollector';
import { getCell, hasDecimals } from './cells';
import { createRowConverter } from './createRowConverter';
import type { DetectedLayout } from './detectLayout';
import type { Row } from './splitRows';

export type RowReader = (row: Row, rowNumber: number) => void;

/** Returns a function that hands a data row of one list to `collector`. */
export function createRowReader(
  layout: DetectedLayout,
  collector: PointCollector,
  source: PointSource,
): RowReader {
  if (layout.ambiguity !== undefined) {
    return (_row, rowNumber) => collector.skipRow(rowNumber, 'coordinate columns unclear');
  }
  const convertRow = createRowConverter(layout);
  const { columns, headerNames } = layout.table;
  // An unquoted delimiter in an earlier cell moves other numbers under the coordinate headers.
  const hasEarlierCells = Math.min(columns.lon, columns.lat) > 0;
  const maxCellCount = hasEarlierCells && headerNames ? headerNames.length : Infinity;
  const followingIndex = Math.max(columns.lon, columns.lat) + 1;

  return (row, rowNumber) => {
    if (row.length > maxCellCount && hasDecimals(getCell(row, followingIndex))) {
      collector.skipRow(rowNumber, 'more columns than the header');
    } else collector.addEntry(rowNumber, convertRow(row), source);
  };
}
