import { MAX_NAME_LENGTH, SPEED_LIMIT_RANGE_KMH } from '../model/point';
import type { Units } from '../model/settings';
import { parseDecimal } from '../text/parseDecimal';
import { convertToKmh } from '../text/units';

export interface SpeedLimit {
  /** In km/h when `isUnitStated`, otherwise the file's bare number. Absent for a placeholder. */
  readonly value?: number;
  readonly isUnitStated: boolean;
}

export interface Direction {
  /** Absent when the point applies to any direction. */
  readonly directionDeg?: number;
  readonly isBidirectional: boolean;
}

/** iGO's DirType codes, which the KML export also uses. */
export const DIRECTION_TYPES = { any: '0', oneWay: '1', bothWays: '2' } as const;

const NO_LIMIT: SpeedLimit = { isUnitStated: false };
const ANY_DIRECTION: Direction = { isBidirectional: false };

const SPEED_WITH_UNIT = /^([\d.,]+)\s*(\D+)$/;
/** Garmin's convention. Posted limits are multiples of 5, unlike most "Main St@42 Ave" numbers. */
const LIMIT_IN_NAME = /@(\d{1,2}[05])(?: ?(mph|km\/?h|kph))?(?=$|[\s)\]])/i;
const LIMIT_AS_NAME = /^(?:max|average) (\d{1,2}[05])$/i;
/** Line breaks and the other control characters, except the tab. */
const CONTROL_CHARACTER = /[^\t -\uffff]/;
const CONTROL_CHARACTER_RUNS = new RegExp(`${CONTROL_CHARACTER.source}+`, 'g');
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns the unit that a column name or a value's suffix states. */
export function findSpeedUnits(text: string): Units | undefined {
  if (/mph/i.test(text)) return 'imperial';
  return /km[/_ ]?h|kph/i.test(text) ? 'metric' : undefined;
}

/** Parses "50" or "30 mph". Returns undefined for text that is not a speed. */
export function parseSpeedLimit(text: string, columnUnits?: Units): SpeedLimit | undefined {
  if (text === '') return NO_LIMIT;
  const speed = parseDecimal(text);
  if (speed !== undefined) return createSpeedLimit(speed, columnUnits);

  const [, numberText = '', unitText = ''] = SPEED_WITH_UNIT.exec(text) ?? [];
  const suffixedSpeed = parseDecimal(numberText);
  const units = findSpeedUnits(unitText);
  return suffixedSpeed !== undefined && units ? createSpeedLimit(suffixedSpeed, units) : undefined;
}

export function findSpeedLimitInName(name: string): SpeedLimit | undefined {
  const signIndex = name.indexOf('@');
  const match = signIndex === -1 ? null : LIMIT_IN_NAME.exec(name.slice(signIndex));
  if (!match) return undefined;
  const unitText = match[2];
  return createSpeedLimit(Number(match[1]), unitText ? findSpeedUnits(unitText) : undefined);
}

/** OV2 has no limit field, so camera lists name their points "max 70" or "average 70". */
export function parseSpeedLimitName(name: string): SpeedLimit | undefined {
  const match = LIMIT_AS_NAME.exec(name);
  return match ? createSpeedLimit(Number(match[1]), undefined) : undefined;
}

function createSpeedLimit(speed: number, units: Units | undefined): SpeedLimit {
  const value = convertToKmh(speed, units ?? 'metric');
  if (speed < SPEED_LIMIT_RANGE_KMH.min || value > SPEED_LIMIT_RANGE_KMH.max) return NO_LIMIT;
  return { value, isUnitStated: units !== undefined };
}

/** Returns undefined for text that is not an angle from 0 to 360, such as "Paris vers Lyon". */
export function parseDirection(text: string, directionType: string): Direction | undefined {
  if (text === '' || directionType === DIRECTION_TYPES.any) return ANY_DIRECTION;
  const angleDeg = parseDecimal(text.endsWith('°') ? text.slice(0, -1) : text);
  if (angleDeg === undefined || angleDeg < 0 || angleDeg > 360) return undefined;
  return {
    directionDeg: angleDeg % 360,
    isBidirectional: directionType === DIRECTION_TYPES.bothWays,
  };
}

export function normalizeName(text: string): string {
  return (CONTROL_CHARACTER.test(text) ? text.replace(CONTROL_CHARACTER_RUNS, ' ') : text).trim();
}

/** Cuts at `MAX_NAME_LENGTH` without splitting a surrogate pair. */
export function truncateName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}

export function appendExtra(extra: string, value: string): string {
  if (value === '') return extra;
  return extra === '' ? value : `${extra}|${value}`;
}
