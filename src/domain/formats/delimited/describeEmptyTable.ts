import { isValidPosition } from '../coordinateRanges';
import type { ColumnMapping } from '../types';
import { getCell, hasDecimalPair, hasPairInOneCell } from './cells';
import type { DelimitedSample } from './detectDelimiter';
import type { DetectedLayout } from './detectLayout';
import type { Row } from './splitRows';

/** An easting and a northing, or the reverse, next to each other. */
const PROJECTED_PAIR = /(^|[^\d.,])\d{5,8}([.,]\d+)?[\s|]+\d{5,8}/;

/** Says to users why delimited text gave no points. */
export function describeEmptyTable(
  { rows, delimiter }: DelimitedSample,
  { table, ambiguity }: DetectedLayout,
): string {
  if (rows.some(hasPairInOneCell) && !rows.some(hasDecimalPair)) {
    return 'Longitude and latitude share one column in this file. Split them into two columns, or export the list as KML or GPX.';
  }
  if (ambiguity !== undefined) return ambiguity;
  if (rows.some((row) => isValidOnlyIfSwapped(row, table.columns))) {
    return 'Longitude and latitude seem to be the wrong way round in this file. Swap their columns.';
  }
  const lines = rows.flatMap((row) => [row.join('|'), row.join(delimiter)]);
  if (lines.some((line) => PROJECTED_PAIR.test(line))) {
    return 'The coordinates in this file look like projected metres, such as UTM. Get the list with longitude and latitude in degrees (WGS 84).';
  }
  return 'No row has a longitude and a latitude in decimal degrees, such as 11.57549 and 48.13743. Check the columns and the format.';
}

function isValidOnlyIfSwapped(row: Row, { lon, lat }: ColumnMapping): boolean {
  const lonText = getCell(row, lon);
  const latText = getCell(row, lat);
  return !isValidPosition(lonText, latText) && isValidPosition(latText, lonText);
}
