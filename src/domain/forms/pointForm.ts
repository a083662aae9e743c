import type { Coordinates } from '../geo/coordinates';
import type { Point, PointChanges } from '../model/point';
import type { Units } from '../model/settings';
import { convertFromKmh } from '../text/units';
import {
  parseCoordinateField,
  parseNameField,
  parseSpeedLimitField,
  type FieldResult,
} from './pointFieldRules';

/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;

export type DirectionMode = 'any' | 'oneWay' | 'bothWays';
export type PointTextField = 'name' | 'lat' | 'lon' | 'speedLimit' | 'note';

export interface PointFormValues extends Record<PointTextField, string> {
  categoryId: string;
  enabled: boolean;
  directionMode: DirectionMode;
  /** Ignored while `directionMode` is `any`. */
  directionDeg: number;
}

export interface PointFormResult {
  /** Only the valid fields that the user has changed. */
  readonly changes: PointChanges;
  readonly errors: Partial<Record<PointTextField, string>>;
}

export function createPointFormValues(point: Point, units: Units): PointFormValues {
  const { speedLimitKmh } = point;
  return {
    ...formatCoordinateFields(point),
    name: point.name,
    note: point.note ?? '',
    speedLimit: speedLimitKmh === undefined ? '' : String(convertFromKmh(speedLimitKmh, units)),
    categoryId: point.categoryId,
    enabled: point.enabled,
    directionMode: getDirectionMode(point),
    directionDeg: point.directionDeg ?? 0,
  };
}

export function formatCoordinateFields({
  lat,
  lon,
}: Coordinates): Record<keyof Coordinates, string> {
  const formatDegrees = (value: number): string =>
    String(Number(value.toFixed(COORDINATE_DECIMALS)));
  return { lat: formatDegrees(lat), lon: formatDegrees(lon) };
}

/**
 * Validates and converts the fields that differ from what the form showed for `point`. The form
 * shows rounded values, so an untouched field is never read back.
 */
export function parsePointForm(
  values: PointFormValues,
  point: Point,
  units: Units,
): PointFormResult {
  const initialValues = createPointFormValues(point, units);
  const changes: { -readonly [TKey in keyof PointChanges]: PointChanges[TKey] } = {};
  const errors: PointFormResult['errors'] = {};
  const isChanged = (field: keyof PointFormValues): boolean =>
    values[field] !== initialValues[field];

  function readField<TKey extends keyof PointChanges>(
    field: PointTextField,
    key: TKey,
    { value, error }: FieldResult<PointChanges[TKey]>,
  ): void {
    if (!isChanged(field)) return;
    if (error === undefined) changes[key] = value;
    else errors[field] = error;
  }

  const note = values.note.trim();
  readField('name', 'name', parseNameField(values.name));
  readField('lat', 'lat', parseCoordinateField(values.lat, 'lat'));
  readField('lon', 'lon', parseCoordinateField(values.lon, 'lon'));
  readField('speedLimit', 'speedLimitKmh', parseSpeedLimitField(values.speedLimit, units));
  readField('note', 'note', { value: note === '' ? undefined : note });
  if (isChanged('categoryId')) changes.categoryId = values.categoryId;
  if (isChanged('enabled')) changes.enabled = values.enabled;

  const hasDirection = values.directionMode !== 'any';
  if (isChanged('directionMode') || (hasDirection && isChanged('directionDeg'))) {
    changes.directionDeg = hasDirection ? values.directionDeg : undefined;
    changes.isBidirectional = values.directionMode === 'bothWays' ? true : undefined;
  }
  return { changes, errors };
}

function getDirectionMode({ directionDeg, isBidirectional }: Point): DirectionMode {
  if (directionDeg === undefined) return 'any';
  return isBidirectional ? 'bothWays' : 'oneWay';
}
