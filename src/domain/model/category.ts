import type { SoundId } from './sound';

export const ALERT_MODES = ['smart', 'distance'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const STRENGTHS = [1, 2, 3, 4, 5] as const;
export type Strength = (typeof STRENGTHS)[number];

/** Largest angle between the heading and the bearing to a point at which smart mode alerts. */
export const CONE_DEG_BY_STRENGTH: Readonly<Record<Strength, number>> = {
  1: 60,
  2: 45,
  3: 30,
  4: 20,
  5: 12,
};

export const RADIUS_RANGE_M = { min: 50, max: 5000 } as const;
export const PLAYBACK_SPEED_RANGE = { min: 0.5, max: 2 } as const;
export const WARNING_TIME_RANGE_S = { min: 10, max: 40 } as const;
export const DEFAULT_RADIUS_M = 500;
export const MAX_CATEGORY_NAME_LENGTH = 60;

export const CATEGORY_COLORS = [
  { name: 'Red', hex: '#EF4444' },
  { name: 'Amber', hex: '#F59E0B' },
  { name: 'Green', hex: '#10B981' },
  { name: 'Blue', hex: '#3B82F6' },
  { name: 'Pink', hex: '#EC4899' },
  { name: 'Teal', hex: '#06B6D4' },
  { name: 'Orange', hex: '#F97316' },
  { name: 'Lime', hex: '#65A30D' },
  { name: 'Slate', hex: '#64748B' },
  { name: 'Violet', hex: '#8B5CF6' },
] as const;

/** MaterialCommunityIcons glyph names. They are stored, so an entry is never removed. */
export const CATEGORY_ICONS = [
  'camera',
  'traffic-light',
  'speedometer',
  'cctv',
  'police-badge',
  'alert',
  'school',
  'train',
  'gas-station',
  'ev-station',
  'parking',
  'map-marker',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export interface Category {
  readonly id: string;
  /** Unique ignoring case. */
  readonly name: string;
  /** `#RRGGBB`. */
  readonly color: string;
  readonly icon: CategoryIcon;
  readonly enabled: boolean;
  readonly mode: AlertMode;
  readonly radiusM: number;
  readonly strength: Strength;
  /** Widens the radius to the distance driven in this time. 0 means off. */
  readonly warningTimeS: number;
  /** Silences points that apply to another direction of travel. */
  readonly matchDirection: boolean;
  readonly soundId: SoundId;
  readonly loop: boolean;
  /** Playback rate of the sound. */
  readonly speed: number;
  readonly speak: boolean;
  readonly vibrate: boolean;
  readonly mute: boolean;
}

export type CategoryChanges = Partial<Omit<Category, 'id'>>;

/** Always exists, and cannot be renamed or deleted. Its values are also the category defaults. */
export const UNCATEGORISED: Category = {
  id: 'uncategorised',
  name: 'Uncategorised',
  color: '#8B5CF6',
  icon: 'map-marker',
  enabled: true,
  mode: 'smart',
  radiusM: DEFAULT_RADIUS_M,
  strength: 3,
  warningTimeS: 0,
  matchDirection: false,
  soundId: 'double-chime',
  loop: false,
  speed: 1,
  speak: false,
  vibrate: true,
  mute: false,
};
