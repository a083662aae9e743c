import { normalizeFieldName } from '../fieldNames';
import type { ColumnMapping, TableLayout } from '../types';
import {
  getCell,
  hasDecimalPair,
  hasDecimals,
  hasNumberPair,
  hasPairInOneCell,
  isBlankRow,
  isCommentRow,
  isNumber,
} from './cells';
import {
  addDefaultNameColumn,
  addHeaderColumns,
  detectPositionalColumns,
  findHeaderCoordinates,
  mergeColumns,
} from './detectColumns';
import type { DelimitedSample } from './detectDelimiter';
import type { Row } from './splitRows';

const MAX_COMMENTED_NAME_WORD_COUNT = 2;
/** Text without digits, or one word such as "address1". */
const COLUMN_NAME = /^(\D+|\D{3}\S*)$/;

export interface DetectedLayout {
  readonly table: TableLayout;
  /** Zero-based; -1 without a header. */
  readonly headerRowIndex: number;
  /** Set when reading would be a guess: says what the user has to choose or correct. */
  readonly ambiguity?: string;
}

export function detectLayout(
  sample: DelimitedSample,
  chosenColumns: ColumnMapping | undefined,
): DetectedLayout {
  const headerRowIndex = findHeaderRowIndex(sample.rows);
  const header = sample.rows[headerRowIndex];
  const bodyRows = sample.rows.slice(headerRowIndex + 1);
  const dataRows = bodyRows.filter(hasNumberPair);

  const namedColumns = header && findHeaderCoordinates(header);
  const detectedColumns = namedColumns
    ? addDefaultNameColumn(addHeaderColumns(namedColumns, header), dataRows)
    : addHeaderColumns(detectPositionalColumns(dataRows), header ?? []);
  const table: TableLayout = {
    columns: chosenColumns ? mergeColumns(chosenColumns, detectedColumns) : detectedColumns,
    headerNames: header?.map((name) => name.trim()),
    sampleCells: selectSampleCells(dataRows.length > 0 ? dataRows : bodyRows, header),
  };

  const ambiguity = chosenColumns ? undefined : findAmbiguity(sample, dataRows, table);
  return { table, headerRowIndex, ambiguity };
}

function findAmbiguity(
  { delimiter }: DelimitedSample,
  dataRows: readonly Row[],
  table: TableLayout,
): string | undefined {
  if (delimiter === ',' && hasSplitDecimals(dataRows, table)) {
    return 'Commas seem to separate both the columns and the decimals in this file. Save it with decimal points, or with semicolons between the columns.';
  }
  const isGuessed = !findHeaderCoordinates(table.headerNames ?? []);
  if (isGuessed && hasCoordinatesElsewhere(dataRows, table)) {
    return 'This file does not say which columns hold the coordinates. Choose the longitude and latitude columns.';
  }
  return undefined;
}

/**
 * The header precedes the data, possibly among titles, or as a comment. A row that names the
 * coordinates is preferred to a row that merely has a name above every column.
 */
function findHeaderRowIndex(rows: readonly Row[]): number {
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
function precedesItsCoordinates(header: Row, rows: readonly Row[]): boolean {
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

function selectSampleCells(rows: readonly Row[], header: Row | undefined): string[] {
  const contentRows = rows.filter((row) => !isBlankRow(row) && !isCommentRow(row));
  const columnCount = Math.max(header?.length ?? 0, ...contentRows.map((row) => row.length));
  return Array.from(
    { length: columnCount },
    (_, index) => contentRows.map((row) => getCell(row, index)).find((cell) => cell !== '') ?? '',
  );
}

/** `11,5,48,1,Name` would be read as longitude 11 and latitude 5. */
function hasSplitDecimals(rows: readonly Row[], { columns, headerNames }: TableLayout): boolean {
  const first = Math.min(columns.lon, columns.lat);
  const splitRows = rows.filter(
    (row) =>
      row.length > (headerNames?.length ?? 0) &&
      /^-?\d{1,3},\d+, ?-?\d{1,3},\d+$/.test(
        row
          .slice(first, first + 4)
          .join(',')
          .trim(),
      ),
  );
  return splitRows.length > rows.length / 2;
}

/**
 * `7,48.1,11.5` would be read as longitude 7, and an identifier and a limit as a position. Whole
 * numbers count as coordinates only in a file without a header and without better candidates.
 */
function hasCoordinatesElsewhere(rows: readonly Row[], table: TableLayout): boolean {
  const { columns, headerNames } = table;
  const hasDecimalsByColumn = [columns.lon, columns.lat].map((index) =>
    rows.some((row) => hasDecimals(getCell(row, index))),
  );
  if (rows.length === 0 || !hasDecimalsByColumn.includes(false)) return false;
  if (headerNames && !hasDecimalsByColumn.includes(true)) return true;
  return rows.some((row) => hasDecimalPair(row) || hasPairInOneCell(row));
}
