import type { TextStyle } from 'react-native';

export const TEXT_STYLES = {
  hero: { fontSize: 44, fontWeight: '800', letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  readout: { fontSize: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
  pageTitle: { fontSize: 28, fontWeight: '800', letterSpacing: -0.3 },
  sectionTitle: { fontSize: 18, fontWeight: '700' },
  rowTitle: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  button: { fontSize: 15, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '500' },
  label: { fontSize: 13, fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large type is already legible, so it grows less than body text at a 200% font scale. */
export const MAX_FONT_SCALE: Readonly<Record<TextVariant, number>> = {
  hero: 1.15,
  readout: 1.15,
  pageTitle: 1.3,
  sectionTitle: 1.6,
  rowTitle: 2,
  body: 2,
  button: 2,
  caption: 2,
  label: 2,
};
