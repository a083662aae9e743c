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

  const northSouthIndexes = findAxisColumns(rows, NORTH_OR_SOUTH, EAST_OR_WEST);
  const eastWestIndexes = findAxisColumns(rows, EAST_OR_WEST, NORTH_OR_SOUTH);
  const isPair = northSouthIndexes.length === 1 && eastWestIndexes.length === 1;
  const isHemisphere = (index: number): boolean =>
    isPair || HEMISPHERE_HEADER.test(normalizeFieldName(getCell(header, index)));
  return {
    northSouth: northSouthIndexes.find(isHemisphere),
    eastWest: eastWestIndexes.find(isHemisphere),
  };
}

/** Returns the indexes of the columns in which most cells match `axis`, and none `otherAxis`. */
function findAxisColumns(rows: readonly Row[], axis: RegExp, otherAxis: RegExp): number[] {
  return Array.from(rows[0]?.keys() ?? []).filter((index) => {
    const cells = rows.map((row) => getCell(row, index));
    const matchCount = cells.filter((cell) => axis.test(cell)).length;
    return matchCount > cells.length / 2 && !cells.some((cell) => otherAxis.test(cell));
  });
}
