import { parseDecimal } from '../../text/parseDecimal';
import { normalizeFieldName } from '../fieldNames';
import type { ColumnMapping } from '../types';
import { getCell } from './cells';
import type { Row } from './splitRows';

const NORTH_OR_SOUTH = /^(n|north|s|south)$/i;
const EAST_OR_WEST = /^(e|east|w|west)$/i;
const HEMISPHERE_HEADER = /^(n ?s|e ?w)$|\bhem|^(lat|lon|lng)\w* ?(ref|dir)/;

/** Indexes of the columns that give unsigned coordinates their signs. */
export interface HemisphereColumns {
  readonly northSouth?: number;
  readonly eastWest?: number;
}

/**
 * Compass letters can also be directions of travel, so they count only beside unsigned
 * coordinates, and only as a pair of columns or under a header such as "E/W".
 */
export function detectHemispheres(
  rows: readonly Row[],
  { lon, lat }: ColumnMapping,
  header: Row,
): HemisphereColumns {
  const isNegative = (row: Row, index: number): boolean =>
    (parseDecimal(getCell(row, index)) ?? 0) < 0;
  if (rows.some((row) => isNegative(row, lon) || isNegative(row, lat))) return {};

  const northSouthIndexes = findMatchingColumns(rows, NORTH_OR_SOUTH);
  const eastWestIndexes = findMatchingColumns(rows, EAST_OR_WEST);
  const isPair = northSouthIndexes.length === 1 && eastWestIndexes.length === 1;
  const isHemisphere = (index: number): boolean =>
    isPair || HEMISPHERE_HEADER.test(normalizeFieldName(getCell(header, index)));
  return {
    northSouth: northSouthIndexes.find(isHemisphere),
    eastWest: eastWestIndexes.find(isHemisphere),
  };
}

/** Returns the indexes of the columns that are mostly filled, and only with matching cells. */
function findMatchingColumns(rows: readonly Row[], pattern: RegExp): number[] {
  return Array.from(rows[0]?.keys() ?? []).filter((index) => {
    const cells = rows.map((row) => getCell(row, index)).filter((cell) => cell !== '');
    return cells.length > rows.length / 2 && cells.every((cell) => pattern.test(cell));
  });
}
