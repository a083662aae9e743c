import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '../theme/colors';
import { useColors } from '../theme/theme';

const FADE_HEIGHT = 36;

/** Fades scrolling content out at the bottom of its parent, so that no cut text shows there. */
export function BottomFade({ height }: { readonly height: number }): ReactElement {
  const { page } = useColors();
  return (
    <LinearGradient
      colors={[applyOpacity(page, 0), page]}
      locations={[0, Math.min(1, FADE_HEIGHT / height)]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
