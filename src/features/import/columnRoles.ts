import type { ColumnMapping, TableLayout } from '../../domain/formats/types';

export const COLUMN_ROLES = [
  { key: 'lon', title: 'Longitude', shortTitle: 'lon' },
  { key: 'lat', title: 'Latitude', shortTitle: 'lat' },
  { key: 'name', title: 'Name', shortTitle: 'name' },
  { key: 'speedLimit', title: 'Speed limit', shortTitle: 'limit' },
  { key: 'direction', title: 'Direction', shortTitle: 'direction' },
  { key: 'note', title: 'Note', shortTitle: 'note' },
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The columns as they end up in the points. */
export function getEffectiveColumns({ columns }: TableLayout, isSwapped = false): ColumnMapping {
  return isSwapped ? { ...columns, lat: columns.lon, lon: columns.lat } : columns;
}

/** "lon, lat, name", in the order of the file. */
export function describeColumns(columns: ColumnMapping): string {
  return COLUMN_ROLES.filter(({ key }) => columns[key] !== undefined)
    .sort((first, second) => (columns[first.key] ?? 0) - (columns[second.key] ?? 0))
    .map(({ shortTitle }) => shortTitle)
    .join(', ');
}

/** Gives `index` to `role`. A role that held that column takes the one that `role` gives up. */
export function assignColumn(
  columns: ColumnMapping,
  role: ColumnRole['key'],
  index: number | undefined,
): ColumnMapping {
  const displacedRole = COLUMN_ROLES.find(
    ({ key }) => index !== undefined && columns[key] === index,
  );
  return {
    ...columns,
    ...(displacedRole && { [displacedRole.key]: columns[role] }),
    [role]: index,
  };
}

/** An optional role cannot take a coordinate's column unless it has one to give in exchange. */
export function canAssignColumn(
  columns: ColumnMapping,
  role: ColumnRole['key'],
  index: number,
): boolean {
  return columns[role] !== undefined || (index !== columns.lat && index !== columns.lon);
}
