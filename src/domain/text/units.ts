import type { Units } from '../model/settings';
import { formatInteger } from './format';

export const KMH_PER_MPS = 3.6;
export const KMH_PER_MPH = 1.609344;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

/** A number and its unit, separate so that a readout can set them in different sizes. */
export interface Measurement {
  readonly value: string;
  readonly unit: string;
}

const DISTANCE_SCALES = {
  metric: { shortUnit: 'm', shortUnitM: 1, longUnit: 'km', longUnitM: 1000 },
  imperial: {
    shortUnit: 'ft',
    shortUnitM: METERS_PER_FOOT,
    longUnit: 'mi',
    longUnitM: METERS_PER_MILE,
  },
} as const;

/** Rounds to the precision that a driver can use: "7 m", "280 m", "1.2 km", "48 km". */
export function measureDistance(distanceM: number, units: Units): Measurement {
  const { shortUnit, shortUnitM, longUnit, longUnitM } = DISTANCE_SCALES[units];
  const shortValue = distanceM / shortUnitM;
  const step = shortValue < 100 ? 1 : 10;
  const roundedShortValue = Math.round(shortValue / step) * step;
  if (roundedShortValue < 1000) return { value: String(roundedShortValue), unit: shortUnit };

  const longValue = distanceM / longUnitM;
  const value = longValue < 9.95 ? longValue.toFixed(1) : formatInteger(longValue);
  return { value, unit: longUnit };
}

export function formatDistance(distanceM: number, units: Units): string {
  const { value, unit } = measureDistance(distanceM, units);
  return `${value} ${unit}`;
}

export function getSpeedUnit(units: Units): string {
  return units === 'metric' ? 'km/h' : 'mph';
}

/** Converts to whole km/h or mph. */
export function convertFromKmh(speedKmh: number, units: Units): number {
  return Math.round(units === 'metric' ? speedKmh : speedKmh / KMH_PER_MPH);
}

/** Converts km/h or mph to km/h, with two decimals so that a whole mph value converts back. */
export function convertToKmh(speed: number, units: Units): number {
  return units === 'metric' ? speed : Math.round(speed * KMH_PER_MPH * 100) / 100;
}

export function formatSpeed(speedKmh: number, units: Units): string {
  return `${convertFromKmh(speedKmh, units)} ${getSpeedUnit(units)}`;
}
