import { DEFAULT_RADIUS_M } from './category';
import type { Tier } from './tier';

export type Units = 'metric' | 'imperial';
export type ThemePreference = 'system' | 'light' | 'dark';

export const MIN_SPEED_RANGE_KMH = { min: 0, max: 150 } as const;
export const OVER_LIMIT_TOLERANCE_RANGE_KMH = { min: 0, max: 20 } as const;

export interface Settings {
  readonly minSpeedKmh: number;
  /** Presets the radius of new categories. */
  readonly defaultRadiusM: number;
  readonly batterySaver: boolean;
  readonly units: Units;
  readonly theme: ThemePreference;
  /** The last tier that the store confirmed. */
  readonly tier: Tier;
  readonly alertScope: 'all' | 'query';
  /** Restricts alerting while `alertScope` is `query`; independent of `lastQuery`. */
  readonly alertQuery?: string;
  /** When `alertQuery` was set. Points marked after this time always alert. */
  readonly alertQuerySetAt?: number;
  readonly lastQuery?: string;
  readonly listSortOrder: 'distance' | 'name';
  readonly overLimitTone: boolean;
  readonly overLimitToleranceKmh: number;
  readonly hasCompletedOnboarding: boolean;
  readonly hasSeenBackgroundExplainer: boolean;
}

export function createDefaultSettings(units: Units): Settings {
  return {
    minSpeedKmh: 10,
    defaultRadiusM: DEFAULT_RADIUS_M,
    batterySaver: false,
    units,
    theme: 'system',
    tier: 'free',
    alertScope: 'all',
    listSortOrder: 'distance',
    overLimitTone: false,
    overLimitToleranceKmh: 3,
    hasCompletedOnboarding: false,
    hasSeenBackgroundExplainer: false,
  };
}
