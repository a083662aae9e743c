import { computeEffectiveRadiusM } from '../../domain/alerts/alertGeometry';
import type { AlertMode, Category } from '../../domain/model/category';
import type { Units } from '../../domain/model/settings';
import { formatCount } from '../../domain/text/format';
import { convertToKmh, formatDistance, formatSpeed, KMH_PER_MPS } from '../../domain/text/units';

export const MODE_LABELS: Readonly<Record<AlertMode, string>> = {
  smart: 'Smart',
  distance: 'Distance',
};

/** The usual limits where each unit system is used. */
const EXAMPLE_SPEEDS_KMH: Readonly<Record<Units, { town: number; motorway: number }>> = {
  metric: { town: 50, motorway: 130 },
  imperial: { town: convertToKmh(30, 'imperial'), motorway: convertToKmh(70, 'imperial') },
};

export interface WarningExample {
  /** The effective radius at the example speed. */
  readonly radiusM: number;
  /** "14 seconds". */
  readonly timeText: string;
  /** "500 m at 130 km/h". */
  readonly conditionText: string;
}

/** "Smart, 500 m", "Smart, 500 m, muted" or "Alerts off". */
export function describeAlertSettings(category: Category, units: Units): string {
  const { enabled, mode, radiusM, mute } = category;
  if (!enabled) return 'Alerts off';
  return `${MODE_LABELS[mode]}, ${formatDistance(radiusM, units)}${mute ? ', muted' : ''}`;
}

/** How long before a point the category alerts, at the usual speed on `road`. */
export function computeWarningExample(
  category: Category,
  units: Units,
  road: 'town' | 'motorway',
): WarningExample {
  const speedKmh = EXAMPLE_SPEEDS_KMH[units][road];
  const speedMps = speedKmh / KMH_PER_MPS;
  const radiusM = computeEffectiveRadiusM(category, speedMps);
  return {
    radiusM,
    timeText: formatCount(Math.round(radiusM / speedMps), 'second'),
    conditionText: `${formatDistance(radiusM, units)} at ${formatSpeed(speedKmh, units)}`,
  };
}
