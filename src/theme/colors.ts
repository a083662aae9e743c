export const LIGHT_COLORS = {
  page: '#FAF8F5',
  card: '#FFFFFF',
  border: '#E5E7EB',
  /** Background of a selector or a text field. */
  fill: '#F6F7F9',
  /** Inactive part of a switch or a slider. */
  track: '#D1D5DB',
  text: '#1F2937',
  secondaryText: '#6B7280',
  /** Graphics only; text in the accent colour uses `accentText`. */
  accent: '#3B82F6',
  accentText: '#1D58DB',
  accentTint: '#EFF6FF',
  /** The hairline around `accentTint`, which alone has no edge on the page. */
  accentTintBorder: '#3B82F659',
  button: '#2563EB',
  /** Text and icons on `button`, on a gradient and on a category colour. */
  onColor: '#FFFFFF',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  dangerTint: '#FDE3E1',
  warning: '#F97316',
  warningText: '#AD3A0A',
  warningTint: '#FFEAD2',
  success: '#10B981',
  successText: '#047857',
  successTint: '#D5F5E4',
  /** A surface on any tint: the button of a notice, the disc of an empty state. */
  tintHighlight: '#FFFFFF',
  violet: '#8B5CF6',
  /** Snackbar, action bar and dark buttons. */
  inverseSurface: '#1F2937',
  onInverseSurface: '#F8FAFC',
  inverseAccent: '#93C5FD',
  scrim: '#0B122080',
  mapBackground: '#E5E7EB',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;
/** Each tone has a graphics colour, a `…Text` colour and a `…Tint` background. */
export type Tone = 'accent' | 'danger' | 'warning' | 'success';

export const DARK_COLORS: Colors = {
  page: '#0B1220',
  card: '#1E293B',
  border: '#334155',
  fill: '#131C2E',
  track: '#475569',
  text: '#F8FAFC',
  secondaryText: '#94A3B8',
  accent: '#60A5FA',
  accentText: '#7CB6FB',
  accentTint: '#60A5FA29',
  accentTintBorder: '#60A5FA29',
  button: '#2563EB',
  onColor: '#FFFFFF',
  danger: '#F87171',
  dangerText: '#FCA5A5',
  dangerTint: '#F8717129',
  warning: '#FB923C',
  warningText: '#FDBA74',
  warningTint: '#FB923C29',
  success: '#34D399',
  successText: '#6EE7B7',
  successTint: '#34D39929',
  tintHighlight: '#FFFFFF17',
  violet: '#A78BFA',
  inverseSurface: '#334155',
  onInverseSurface: '#F8FAFC',
  inverseAccent: '#93C5FD',
  scrim: '#000000A6',
  mapBackground: '#161F31',
};

/** The same in both themes. Every stop keeps 4.5:1 against `onColor`. */
export const GRADIENTS = {
  alert: ['#DC2626', '#C2410C'],
  accent: ['#2F6FED', '#1D4ED8'],
} as const;

/** A road sign looks the same in both themes. */
export const SIGN_COLORS = { face: '#FFFFFF', ring: '#DC2626', text: '#111827' } as const;

/** Black emits no light, so only the figures reflect in the windscreen. */
export const WINDSCREEN_COLORS = { page: '#000000', text: '#5EFFE0', alert: '#FF6B57' } as const;

/** Appends an alpha channel, 0 to 1, to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
