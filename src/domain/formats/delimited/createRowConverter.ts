import type { Units } from '../../model/settings';
import type { PointEntry } from '../PointCollector';
import { appendExtra, findSpeedUnits, parseDirection, parseSpeedLimit } from '../pointFields';
import type { Mutable } from '../types';
import { getCell, splitInlineComment } from './cells';
import type { DetectedLayout } from './detectLayout';
import type { Row } from './splitRows';

/** iGO lists have no names, and hold only cameras. */
const IGO_POINT_NAME = 'Camera';

/** Returns a function that moves the cells of a row into the fields that their columns stand for. */
export function createRowConverter({
  table,
  hemispheres,
}: DetectedLayout): (row: Row) => PointEntry {
  const { lon, lat, name, note, speedLimit, direction, directionType } = table.columns;
  const { northSouth, eastWest } = hemispheres;
  const isMappedByIndex: boolean[] = [];
  for (const index of [...(Object.values(table.columns) as number[]), northSouth, eastWest]) {
    if (index !== undefined) isMappedByIndex[index] = true;
  }
  const limitUnits = findSpeedUnits(getCell(table.headerNames ?? [], speedLimit));

  return (row) => {
    let extra = '';
    for (let index = 0; index < row.length; index++) {
      if (!isMappedByIndex[index]) extra = appendExtra(extra, getCell(row, index));
    }
    const entry: Mutable<PointEntry> = {
      lon: row[lon] ?? '',
      lat: row[lat] ?? '',
      name: name === undefined ? '' : (row[name] ?? ''),
      extra,
    };
    if (directionType !== undefined) entry.name = entry.name.trim() || IGO_POINT_NAME;
    if (northSouth !== undefined) entry.isSouth = /^s/i.test(getCell(row, northSouth));
    if (eastWest !== undefined) entry.isWest = /^w/i.test(getCell(row, eastWest));
    if (note !== undefined) entry.note = getCell(row, note);
    if (speedLimit !== undefined) assignSpeedLimit(entry, getCell(row, speedLimit), limitUnits);
    if (direction !== undefined) {
      assignDirection(entry, getCell(row, direction), getCell(row, directionType));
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

/** Text that is no angle is kept in `extra`, and an inline comment in `note`. */
function assignDirection(entry: Mutable<PointEntry>, cell: string, directionType: string): void {
  const { value, comment } = splitInlineComment(cell);
  entry.direction = parseDirection(value, directionType);
  if (!entry.direction) entry.extra = appendExtra(entry.extra ?? '', value);
  if (comment !== '') entry.note = entry.note ? `${entry.note}\n${comment}` : comment;
}
