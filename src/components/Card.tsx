import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: 16, boxShadow: SHADOWS.card },
});
