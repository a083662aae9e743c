import type { TableLayout } from '../types';
import { getCell, hasDecimalPair, hasDecimals, hasPairInOneCell } from './cells';
import { findHeaderCoordinates } from './detectColumns';
import type { Delimiter, Row } from './splitRows';

const SPLIT_DECIMAL_PAIR = /^-?\d{1,3},\d+, ?-?\d{1,3},\d+$/;

/** When reading `table` would be a guess, says to users what they have to choose or correct. */
export function findAmbiguity(
  delimiter: Delimiter,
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

/** `11,5,48,1,Name` would be read as longitude 11 and latitude 5. */
function hasSplitDecimals(rows: readonly Row[], { columns, headerNames }: TableLayout): boolean {
  const firstIndex = Math.min(columns.lon, columns.lat);
  const affectedRows = rows.filter((row) => {
    const text = row.slice(firstIndex, firstIndex + 4).join(',');
    return row.length > (headerNames?.length ?? 0) && SPLIT_DECIMAL_PAIR.test(text.trim());
  });
  return affectedRows.length > rows.length / 2;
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
