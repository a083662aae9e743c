import type { PointSource } from '../../model/point';
import type { PointCollector, PointEntry } from '../PointCollector';
import { appendExtra, findSpeedUnits, parseDirection, parseSpeedLimit } from '../pointFields';
import type { TableLayout } from '../types';
import { getCell, hasDecimals, isBlankRow, isCommentRow } from './cells';
import { splitInlineComment } from './detectColumns';
import type { Row } from './splitRows';

/** iGO lists have no names, and hold only cameras. */
const IGO_POINT_NAME = 'Camera';

export type RowReader = (row: Row, rowNumber: number) => void;

export function createRowReader(
  table: TableLayout,
  collector: PointCollector,
  source: PointSource,
): RowReader {
  const convertRow = createRowConverter(table);
  const isShiftedRow = createShiftCheck(table);
  const { lon } = table.columns;

  return (row, rowNumber) => {
    if (isCommentRow(row)) collector.skipRow(rowNumber, 'comment');
    else if (getCell(row, lon) === '' && isBlankRow(row)) collector.skipRow(rowNumber, 'blank row');
    else if (isShiftedRow(row)) collector.skipRow(rowNumber, 'more columns than the header');
    else collector.addEntry(rowNumber, convertRow(row), source);
  };
}

/** An unquoted delimiter in an earlier cell moves other numbers under the coordinate headers. */
function createShiftCheck({ columns, headerNames }: TableLayout): (row: Row) => boolean {
  const isPossible = headerNames !== undefined && Math.min(columns.lon, columns.lat) > 0;
  const nextIndex = Math.max(columns.lon, columns.lat) + 1;
  return (row) =>
    isPossible && row.length > headerNames.length && hasDecimals(getCell(row, nextIndex));
}

function createRowConverter({ columns, headerNames }: TableLayout): (row: Row) => PointEntry {
  const mappedIndexes = new Set(Object.values(columns));
  const limitUnits = findSpeedUnits(getCell(headerNames ?? [], columns.speedLimit));
  const defaultName = columns.directionType === undefined ? '' : IGO_POINT_NAME;

  return (row) => {
    let extra = '';
    for (let index = 0; index < row.length; index++) {
      if (!mappedIndexes.has(index)) extra = appendExtra(extra, getCell(row, index));
    }

    // A limit or direction cell that holds other text is kept in `extra`.
    const limitCell = getCell(row, columns.speedLimit);
    const speedLimit = limitCell === '' ? undefined : parseSpeedLimit(limitCell, limitUnits);
    if (!speedLimit) extra = appendExtra(extra, limitCell);

    const { value, comment } = splitInlineComment(getCell(row, columns.direction));
    const direction = parseDirection(value, getCell(row, columns.directionType));
    if (!direction) extra = appendExtra(extra, value);

    return {
      lon: row[columns.lon] ?? '',
      lat: row[columns.lat] ?? '',
      name: getCell(row, columns.name) || defaultName,
      note: getCell(row, columns.note) || comment,
      extra,
      speedLimit,
      direction,
    };
  };
}
