import { normalizeFieldName } from '../fieldNames';
import type { ColumnMapping } from '../types';
import {
  getCell,
  hasDecimalPair,
  hasDecimals,
  hasNumberPair,
  isCommentRow,
  isNumber,
} from './cells';
import { findHeaderCoordinates } from './detectColumns';
import type { Row } from './splitRows';

const MAX_COMMENTED_NAME_WORD_COUNT = 2;
/** Text without digits, or one word such as "address1". */
const COLUMN_NAME = /^(\D+|\D{3}\S*)$/;

/**
 * The header precedes the data, possibly among titles, or as a comment. A row that names the
 * coordinates is preferred to a row that merely has a name above every column.
 */
export function findHeaderRowIndex(rows: readonly Row[]): number {
  const firstDataRow = rows.find(hasDecimalPair) ?? rows.find(hasNumberPair);
  const leadingRows = firstDataRow ? rows.slice(0, rows.indexOf(firstDataRow)) : rows;
  const namingRows = rows.filter((row) => !hasDecimalPair(row) && namesCoordinates(row));
  const fittingRows = namingRows.filter((row) => precedesItsCoordinates(row, rows));

  const header =
    findWidestRow(fittingRows.filter((row) => !isCommentRow(row))) ??
    findWidestRow(fittingRows) ??
    (firstDataRow
      ? leadingRows.find((row) => isTextAboveEveryCell(row, firstDataRow))
      : findWidestRow(namingRows));
  return header ? rows.indexOf(header) : -1;
}

/** Returns the rows above the first header that follows data, where a further list starts. */
export function selectFirstList(rows: readonly Row[]): readonly Row[] {
  let columns: ColumnMapping | undefined = { lon: 0, lat: 1 };
  let hasData = false;
  for (const [index, row] of rows.entries()) {
    if (isHeaderCandidate(row)) {
      if (hasData) return rows.slice(0, index);
      columns = findHeaderCoordinates(row);
    } else if (!isCommentRow(row)) {
      hasData ||=
        hasDecimals(getCell(row, columns?.lon)) && hasDecimals(getCell(row, columns?.lat));
    }
  }
  return rows;
}

/** True for a row without numbers that names both coordinates. */
export function isHeaderCandidate(row: Row): boolean {
  return row.length >= 2 && !row.some(isNumber) && namesCoordinates(row);
}

/** "# Columns: lat, lon" is a header, and "# Sorted by latitude, then longitude" is not. */
function namesCoordinates(row: Row): boolean {
  const columns = findHeaderCoordinates(row);
  const isShort = (index: number): boolean =>
    normalizeFieldName(getCell(row, index)).split(' ').length <= MAX_COMMENTED_NAME_WORD_COUNT;
  return columns !== undefined && (!isCommentRow(row) || [columns.lon, columns.lat].every(isShort));
}

/** Returns the first of the rows with the most filled cells. */
function findWidestRow(rows: readonly Row[]): Row | undefined {
  const widths = rows.map((row) => row.filter((cell) => cell.trim() !== '').length);
  return rows[widths.indexOf(Math.max(...widths))];
}

/** A title can hold numbers too, so the data starts where the header's own columns are numeric. */
export function precedesItsCoordinates(header: Row, rows: readonly Row[]): boolean {
  const { lon, lat } = findHeaderCoordinates(header) ?? {};
  const dataIndex = rows.findIndex(
    (row) => !isCommentRow(row) && isNumber(getCell(row, lon)) && isNumber(getCell(row, lat)),
  );
  return dataIndex > rows.indexOf(header);
}

/** A data row with faulty coordinates has numbers or empty cells, and is no header. */
function isTextAboveEveryCell(row: Row, dataRow: Row): boolean {
  return (
    !isCommentRow(row) &&
    dataRow.every((cell, index) => cell.trim() === '' || COLUMN_NAME.test(getCell(row, index)))
  );
}
