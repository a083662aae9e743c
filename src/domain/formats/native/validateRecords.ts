import {
  ALERT_MODES,
  CATEGORY_ICONS,
  MAX_CATEGORY_NAME_LENGTH,
  PLAYBACK_SPEED_RANGE,
  RADIUS_RANGE_M,
  STRENGTHS,
  UNCATEGORISED,
  WARNING_TIME_RANGE_S,
  type Category,
} from '../../model/category';
import {
  LIST_FIELDS,
  MAX_NAME_LENGTH,
  POINT_SOURCES,
  SPEED_LIMIT_RANGE_KMH,
  type ListValues,
  type Point,
} from '../../model/point';
import { SOUND_IDS } from '../../model/sound';
import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../coordinateRanges';
import type { Mutable } from '../types';
import {
  BOOLEAN,
  checkField,
  createChoiceRule,
  createNumberRule,
  createTextRule,
  ID,
  isRecord,
  TEXT,
  type JsonRecord,
  type Rule,
} from './fieldRules';

const LATITUDE = createNumberRule({ min: -MAX_LATITUDE_DEG, max: MAX_LATITUDE_DEG });
const LONGITUDE = createNumberRule({ min: -MAX_LONGITUDE_DEG, max: MAX_LONGITUDE_DEG });
const POINT_NAME = createTextRule(0, MAX_NAME_LENGTH);
const SOURCE = createChoiceRule(POINT_SOURCES);
const TIMESTAMP = createNumberRule({ min: 0, max: Number.MAX_SAFE_INTEGER });
const SPEED_LIMIT = createNumberRule(SPEED_LIMIT_RANGE_KMH);
const DIRECTION = createNumberRule({ min: 0, max: 360 });

const OBJECT: Rule<JsonRecord> = { isValid: isRecord, expectation: 'an object' };

const CATEGORY_NAME: Rule<string> = {
  isValid: (value): value is string =>
    typeof value === 'string' && value.trim() !== '' && value.length <= MAX_CATEGORY_NAME_LENGTH,
  expectation: `text of 1 to ${MAX_CATEGORY_NAME_LENGTH} characters`,
};
const COLOR: Rule<string> = {
  isValid: (value): value is string => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
  expectation: 'a colour in the form #RRGGBB',
};
const ACTIVE_WARNING_TIME = createNumberRule(WARNING_TIME_RANGE_S);
const WARNING_TIME: Rule<number> = {
  isValid: (value): value is number => value === 0 || ACTIVE_WARNING_TIME.isValid(value),
  expectation: `0 or ${ACTIVE_WARNING_TIME.expectation}`,
};

/** Copies the known fields only, so that nothing else in a file reaches the library. */
export function validatePoint(record: JsonRecord, sequence: number): Point {
  const point: Mutable<Point> = {
    id: checkField(record.id, 'id', ID),
    sequence,
    lat: checkField(record.lat, 'lat', LATITUDE),
    lon: checkField(record.lon, 'lon', LONGITUDE),
    name: checkField(record.name, 'name', POINT_NAME),
    categoryId: checkField(record.categoryId, 'categoryId', ID),
    enabled: checkField(record.enabled, 'enabled', BOOLEAN),
    source: checkField(record.source, 'source', SOURCE),
    createdAt: checkField(record.createdAt, 'createdAt', TIMESTAMP),
    updatedAt: checkField(record.updatedAt, 'updatedAt', TIMESTAMP),
  };
  const { note, extra, speedLimitKmh, directionDeg, isBidirectional, listValues } = record;
  if (isPresent(note)) point.note = checkField(note, 'note', TEXT);
  if (isPresent(extra)) point.extra = checkField(extra, 'extra', TEXT);
  if (isPresent(speedLimitKmh)) {
    point.speedLimitKmh = checkField(speedLimitKmh, 'speedLimitKmh', SPEED_LIMIT);
  }
  if (isPresent(directionDeg)) {
    point.directionDeg = checkField(directionDeg, 'directionDeg', DIRECTION) % 360;
  }
  if (isPresent(isBidirectional)) {
    point.isBidirectional = checkField(isBidirectional, 'isBidirectional', BOOLEAN);
  }
  if (isPresent(listValues)) {
    point.listValues = validateListValues(checkField(listValues, 'listValues', OBJECT), record);
  }
  return point;
}

/** Each value must be valid in its field of the point. */
function validateListValues(values: JsonRecord, pointRecord: JsonRecord): ListValues {
  const listPoint = validatePoint({ ...pointRecord, ...values, listValues: undefined }, 0);
  const fields = LIST_FIELDS.filter((field) => values[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, listPoint[field] ?? null]));
}

/** An absent setting takes its default, as do a sound and an icon that this release lacks. */
export function validateCategory(record: JsonRecord): Category {
  const checkSetting = <TValue>(field: keyof Category, rule: Rule<TValue>): TValue =>
    checkField(record[field] ?? UNCATEGORISED[field], field, rule);
  const icon = checkSetting('icon', TEXT);
  const soundId = checkSetting('soundId', TEXT);

  return {
    id: checkField(record.id, 'id', ID),
    name: checkField(record.name, 'name', CATEGORY_NAME).trim(),
    color: checkSetting('color', COLOR),
    icon: CATEGORY_ICONS.find((candidate) => candidate === icon) ?? UNCATEGORISED.icon,
    enabled: checkSetting('enabled', BOOLEAN),
    mode: checkSetting('mode', createChoiceRule(ALERT_MODES)),
    radiusM: checkSetting('radiusM', createNumberRule(RADIUS_RANGE_M)),
    strength: checkSetting('strength', createChoiceRule(STRENGTHS)),
    warningTimeS: checkSetting('warningTimeS', WARNING_TIME),
    matchDirection: checkSetting('matchDirection', BOOLEAN),
    soundId: SOUND_IDS.find((candidate) => candidate === soundId) ?? UNCATEGORISED.soundId,
    loop: checkSetting('loop', BOOLEAN),
    speed: checkSetting('speed', createNumberRule(PLAYBACK_SPEED_RANGE)),
    speak: checkSetting('speak', BOOLEAN),
    vibrate: checkSetting('vibrate', BOOLEAN),
    mute: checkSetting('mute', BOOLEAN),
  };
}

function isPresent(value: unknown): boolean {
  return value !== undefined && value !== null;
}
