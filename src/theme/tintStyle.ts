import { StyleSheet, type ViewStyle } from 'react-native';
import type { Colors, Tone } from './colors';

/** The background of a tinted surface that can lie directly on the page. */
export function getTintStyle(colors: Colors, tone: Tone): ViewStyle {
  const backgroundColor = colors[`${tone}Tint`];
  if (tone !== 'accent') return { backgroundColor };
  return {
    backgroundColor,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.accentTintBorder,
  };
}
