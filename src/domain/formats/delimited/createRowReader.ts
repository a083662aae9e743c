import type { PointSource } from '../../model/point';
import type { Units } from '../../model/settings';
import type { PointCollector, PointEntry } from '../PointCollector';
import { appendExtra, findSpeedUnits, parseDirection, parseSpeedLimit } from '../pointFields';
import type { Mutable, TableLayout } from '../types';
import { getCell, hasDecimals, isBlankRow, isCommentRow, startsWithNumber } from './cells';
import { splitInlineComment } from './detectColumns';
import type { DetectedLayout } from './detectLayout';
import type { Row } from './splitRows';

/** iGO lists have no names, and hold only cameras. */
const IGO_POINT_NAME = 'Camera';

type RowReader = (row: Row, rowNumber: number) => void;

export function createRowReader(
  { table, headerRowIndex, ambiguity }: DetectedLayout,
  collector: PointCollector,
  source: PointSource,
): RowReader {
  const convertRow = createRowConverter(table);
  const { lon, lat } = table.columns;
  // An unquoted delimiter in an earlier cell moves other numbers under the coordinate headers.
  const maxCellCount = (Math.min(lon, lat) > 0 ? table.headerNames?.length : undefined) ?? Infinity;
  const followingIndex = Math.max(lon, lat) + 1;

  return (row, rowNumber) => {
    const isNumeric = startsWithNumber(row);
    if (!isNumeric && isCommentRow(row)) collector.skipRow(rowNumber, 'comment');
    else if (!isNumeric && isBlankRow(row)) collector.skipRow(rowNumber, 'blank row');
    else if (rowNumber <= headerRowIndex) collector.skipRow(rowNumber, 'text above the header');
    else if (ambiguity !== undefined) collector.skipRow(rowNumber, 'coordinate columns unclear');
    else if (row.length > maxCellCount && hasDecimals(getCell(row, followingIndex))) {
      collector.skipRow(rowNumber, 'more columns than the header');
    } else collector.addEntry(rowNumber, convertRow(row), source);
  };
}

function createRowConverter({ columns, headerNames }: TableLayout): (row: Row) => PointEntry {
  const { lon, lat, name, note, speedLimit, direction, directionType } = columns;
  const isMappedByIndex: boolean[] = [];
  for (const index of Object.values(columns) as number[]) isMappedByIndex[index] = true;
  const limitUnits = findSpeedUnits(getCell(headerNames ?? [], speedLimit));
  const defaultName = directionType === undefined ? '' : IGO_POINT_NAME;

  return (row) => {
    let extra = '';
    for (let index = 0; index < row.length; index++) {
      if (!isMappedByIndex[index]) extra = appendExtra(extra, getCell(row, index));
    }
    const entry: Mutable<PointEntry> = {
      lon: row[lon] ?? '',
      lat: row[lat] ?? '',
      name: getCell(row, name) || defaultName,
      extra,
    };
    if (note !== undefined) entry.note = getCell(row, note);
    if (speedLimit !== undefined) assignSpeedLimit(entry, getCell(row, speedLimit), limitUnits);
    if (direction !== undefined) {
      const { value, comment } = splitInlineComment(getCell(row, direction));
      assignDirection(entry, value, getCell(row, directionType));
      if (comment !== '') entry.note = entry.note ? `${entry.note}\n${comment}` : comment;
    }
    return entry;
  };
}

/** An empty cell leaves the limit to an "@50" name, and text that is no speed is kept in `extra`. */
function assignSpeedLimit(entry: Mutable<PointEntry>, cell: string, units?: Units): void {
  if (cell === '') return;
  entry.speedLimit = parseSpeedLimit(cell, units);
  if (!entry.speedLimit) entry.extra = appendExtra(entry.extra ?? '', cell);
}

function assignDirection(entry: Mutable<PointEntry>, cell: string, directionType: string): void {
  entry.direction = parseDirection(cell, directionType);
  if (!entry.direction) entry.extra = appendExtra(entry.extra ?? '', cell);
}
