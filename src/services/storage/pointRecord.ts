import type { ListValues, Point, PointSource } from '../../domain/model/point';
import { InvalidRecordError } from './storageErrors';

/**
 * The stored form of a point, as JSON. JSON text carries every double and every string, including
 * NUL and lone surrogates, unchanged through SQLite and the native bridge. Positions are part of
 * the schema: a new field goes at the end.
 */
export type PointRecord = readonly [
  sequence: number,
  id: string,
  lat: number,
  lon: number,
  name: string,
  categoryId: string,
  enabled: boolean,
  source: PointSource,
  createdAt: number,
  updatedAt: number,
  note: string | null,
  extra: string | null,
  speedLimitKmh: number | null,
  directionDeg: number | null,
  isBidirectional: boolean | null,
  listValues?: ListValues | null,
];

const MIN_FIELD_COUNT = 15;

export function encodePoint(point: Point): PointRecord {
  return [
    point.sequence,
    point.id,
    point.lat,
    point.lon,
    point.name,
    point.categoryId,
    point.enabled,
    point.source,
    point.createdAt,
    point.updatedAt,
    point.note ?? null,
    point.extra ?? null,
    point.speedLimitKmh ?? null,
    point.directionDeg ?? null,
    point.isBidirectional ?? null,
    point.listValues ?? null,
  ];
}

/** Reads by index, because Hermes runs array destructuring through the iterator protocol. */
export function decodePoint(record: PointRecord, resolveCategoryId: (id: string) => string): Point {
  if (!isPointRecord(record)) {
    throw new InvalidRecordError(`Invalid point: record=${JSON.stringify(record)}`);
  }
  const point: { -readonly [TKey in keyof Point]: Point[TKey] } = {
    sequence: record[0],
    id: record[1],
    lat: record[2],
    lon: record[3],
    name: record[4],
    categoryId: resolveCategoryId(record[5]),
    enabled: record[6],
    source: record[7],
    createdAt: record[8],
    updatedAt: record[9],
  };
  if (record[10] !== null) point.note = record[10];
  if (record[11] !== null) point.extra = record[11];
  if (record[12] !== null) point.speedLimitKmh = record[12];
  if (record[13] !== null) point.directionDeg = record[13];
  if (record[14] !== null) point.isBidirectional = record[14];
  if (record[15]) point.listValues = record[15];
  return point;
}

/** Checks the fields that the library's indexes depend on. */
function isPointRecord(record: unknown): boolean {
  return (
    Array.isArray(record) &&
    record.length >= MIN_FIELD_COUNT &&
    typeof record[0] === 'number' &&
    typeof record[1] === 'string' &&
    typeof record[2] === 'number' &&
    typeof record[3] === 'number' &&
    typeof record[4] === 'string'
  );
}
