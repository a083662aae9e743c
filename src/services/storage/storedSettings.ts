import { RADIUS_RANGE_M } from '../../domain/model/category';
import {
  MIN_SPEED_RANGE_KMH,
  OVER_LIMIT_TOLERANCE_RANGE_KMH,
  type Settings,
} from '../../domain/model/settings';

type Validator = (value: unknown) => boolean;

export interface SettingRow {
  readonly name: string;
  /** JSON. `null` clears an optional setting. */
  readonly value: string;
}

const isBoolean: Validator = (value) => typeof value === 'boolean';
const isString: Validator = (value) => typeof value === 'string';

function createRangeValidator({ min, max }: { min: number; max: number }): Validator {
  return (value) => typeof value === 'number' && value >= min && value <= max;
}

function createEnumValidator(...allowedValues: unknown[]): Validator {
  return (value) => allowedValues.includes(value);
}

const VALIDATORS: Readonly<Record<keyof Settings, Validator>> = {
  minSpeedKmh: createRangeValidator(MIN_SPEED_RANGE_KMH),
  defaultRadiusM: createRangeValidator(RADIUS_RANGE_M),
  batterySaver: isBoolean,
  units: createEnumValidator('metric', 'imperial'),
  theme: createEnumValidator('system', 'light', 'dark'),
  tier: createEnumValidator('free', 'full'),
  alertScope: createEnumValidator('all', 'query'),
  alertQuery: isString,
  alertQuerySetAt: Number.isFinite,
  lastQuery: isString,
  listSortOrder: createEnumValidator('distance', 'name'),
  overLimitTone: isBoolean,
  overLimitToleranceKmh: createRangeValidator(OVER_LIMIT_TOLERANCE_RANGE_KMH),
  hasCompletedOnboarding: isBoolean,
  hasSeenBackgroundExplainer: isBoolean,
};

const SETTING_NAMES = Object.keys(VALIDATORS) as (keyof Settings)[];

/** Leaves out each setting that is unknown or invalid, so that it keeps its default. */
export function decodeSettings(rows: readonly SettingRow[]): Partial<Settings> {
  const jsonByName = new Map(rows.map(({ name, value }) => [name, value]));
  const settings: Record<string, unknown> = {};
  for (const name of SETTING_NAMES) {
    const value = parseJson(jsonByName.get(name) ?? 'null');
    if (VALIDATORS[name](value)) settings[name] = value;
  }
  return settings;
}

export function encodeSettings(settings: Partial<Settings>): SettingRow[] {
  return SETTING_NAMES.filter((name) => name in settings).map((name) => ({
    name,
    value: JSON.stringify(settings[name] ?? null),
  }));
}

/** The entries of `current` that differ from `previous`. */
export function findChangedSettings(previous: Settings, current: Settings): Partial<Settings> {
  const changedNames = SETTING_NAMES.filter((name) => current[name] !== previous[name]);
  return Object.fromEntries(changedNames.map((name) => [name, current[name]]));
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
