import { UNCATEGORISED, type Category } from '../model/category';
import type { PointContent } from '../model/point';
import type { Units } from '../model/settings';
import {
  convertFromKmh,
  formatDistance,
  formatSpeed,
  METERS_PER_FOOT,
  METERS_PER_MILE,
} from '../text/units';

export interface AlertSubject {
  readonly point: Pick<PointContent, 'name' | 'speedLimitKmh'>;
  readonly category: Pick<Category, 'id' | 'name'>;
  readonly distanceM: number;
}

const SPOKEN_SCALES = {
  metric: { shortUnit: 'metres', shortUnitM: 1, step: 50, longUnit: 'kilometre', longUnitM: 1000 },
  imperial: {
    shortUnit: 'feet',
    shortUnitM: METERS_PER_FOOT,
    step: 100,
    longUnit: 'mile',
    longUnitM: METERS_PER_MILE,
  },
} as const;

/** "Speed cameras in 400 metres. Limit 100." Names in lists are often codes, so the category leads. */
export function formatSpokenAlert(
  { point, category, distanceM }: AlertSubject,
  units: Units,
): string {
  const label = category.id === UNCATEGORISED.id ? point.name || 'Point' : category.name;
  const sentence = `${label} in ${formatSpokenDistance(distanceM, units)}.`;
  if (point.speedLimitKmh === undefined) return sentence;
  return `${sentence} Limit ${convertFromKmh(point.speedLimitKmh, units)}.`;
}

/** Rounds more coarsely than the screen does, and spells the unit out for the speech engine. */
function formatSpokenDistance(distanceM: number, units: Units): string {
  const { shortUnit, shortUnitM, step, longUnit, longUnitM } = SPOKEN_SCALES[units];
  const shortValue = Math.max(1, Math.round(distanceM / shortUnitM / step)) * step;
  if (shortValue < 1000) return `${shortValue} ${shortUnit}`;
  const longValue = Math.round((distanceM / longUnitM) * 10) / 10;
  return `${longValue} ${longUnit}${longValue === 1 ? '' : 's'}`;
}

export function formatAlertNotification(
  { point, category, distanceM }: AlertSubject,
  units: Units,
): { title: string; body: string } {
  const details = [`In ${formatDistance(distanceM, units)}`];
  if (point.speedLimitKmh !== undefined) {
    details.push(`Limit ${formatSpeed(point.speedLimitKmh, units)}`);
  }
  if (point.name) details.push(category.name);
  return { title: point.name || category.name, body: details.join(' · ') };
}
