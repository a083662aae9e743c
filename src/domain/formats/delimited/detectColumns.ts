import { findFieldIndex, normalizeFieldName } from '../fieldNames';
import { DIRECTION_TYPES, parseDirection } from '../pointFields';
import type { ColumnMapping, Mutable } from '../types';
import { getCell, hasDecimals, isNumber, splitInlineComment } from './cells';
import type { Row } from './splitRows';

const OPTIONAL_ROLES = ['name', 'note', 'speedLimit', 'direction', 'directionType'] as const;
const IGO_DIRECTION_TYPES: readonly string[] = Object.values(DIRECTION_TYPES);

/** Returns undefined unless `header` names both coordinates. */
export function findHeaderCoordinates(header: Row): ColumnMapping | undefined {
  const names = header.map(normalizeFieldName);
  const lon = findFieldIndex(names, 'lon');
  const lat = findFieldIndex(names, 'lat');
  return lon === undefined || lat === undefined || lon === lat ? undefined : { lon, lat };
}

/** Gives each role that `columns` leaves open the free column whose header fits it. */
export function addHeaderColumns(columns: ColumnMapping, header: Row): ColumnMapping {
  const result: Mutable<ColumnMapping> = { ...columns };
  for (const role of OPTIONAL_ROLES) {
    const usedIndexes = Object.values(result);
    const freeNames = header.map((name, index) =>
      usedIndexes.includes(index) ? '' : normalizeFieldName(name),
    );
    const index = result[role] ?? findFieldIndex(freeNames, role);
    if (index !== undefined) result[role] = index;
  }
  return result;
}

/** Under a header that names no name column, text in the default position is the name. */
export function addDefaultNameColumn(columns: ColumnMapping, rows: readonly Row[]): ColumnMapping {
  const name = findFirstUsedColumn(rows) + 2;
  const isDefaultPosition = Math.max(columns.lon, columns.lat) === name - 1;
  const isFree = columns.name === undefined && !Object.values(columns).includes(name);
  const hasText = rows.some((row) => getCell(row, name) !== '' && !isNumber(getCell(row, name)));
  return isDefaultPosition && isFree && hasText ? { ...columns, name } : columns;
}

/** Without a header, a file is either an iGO list or longitude, latitude, name. */
export function detectPositionalColumns(rows: readonly Row[]): ColumnMapping {
  const firstIndex = findFirstUsedColumn(rows);
  const lon = [firstIndex + 1, firstIndex].find((index) => isIgoList(rows, index));
  if (lon === undefined) return { lon: firstIndex, lat: firstIndex + 1, name: firstIndex + 2 };
  return { lon, lat: lon + 1, speedLimit: lon + 3, directionType: lon + 4, direction: lon + 5 };
}

/** Keeps the detected roles that `chosen` neither sets nor displaces, the name excepted. */
export function mergeColumns(chosen: ColumnMapping, detected: ColumnMapping): ColumnMapping {
  const result: Mutable<ColumnMapping> = { ...chosen };
  for (const role of OPTIONAL_ROLES) {
    const index = detected[role];
    if (role === 'name' || index === undefined || result[role] !== undefined) continue;
    if (!Object.values(chosen).includes(index)) result[role] = index;
  }
  return result;
}

/** A spreadsheet whose table starts in column B exports an empty first column. */
function findFirstUsedColumn(rows: readonly Row[]): number {
  const indexes = rows.map((row) => row.findIndex((cell) => cell.trim() !== ''));
  return indexes.length === 0 ? 0 : Math.min(...indexes);
}

/** X,Y,TYPE,SPEED,DirType,Direction from column `lon`. A few rows may be faulty. */
function isIgoList(rows: readonly Row[], lon: number): boolean {
  const igoRows = rows.filter(
    (row) =>
      (hasDecimals(getCell(row, lon)) || hasDecimals(getCell(row, lon + 1))) &&
      /^\d+$/.test(getCell(row, lon + 2)) &&
      /^\d*$/.test(getCell(row, lon + 3)) &&
      IGO_DIRECTION_TYPES.includes(getCell(row, lon + 4)) &&
      parseDirection(splitInlineComment(getCell(row, lon + 5)).value, '') !== undefined,
  );
  // One column early, the index passes for a longitude; one column late, TYPE for a latitude.
  const hasBothCoordinates = [lon, lon + 1].every((index) =>
    igoRows.some((row) => hasDecimals(getCell(row, index))),
  );
  return hasBothCoordinates && igoRows.length > rows.length / 2;
}
