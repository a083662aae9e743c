import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { Card } from './Card';

/** A card over the map. Its border separates it from a dark map, where a shadow is invisible. */
export function FloatingCard({ style, ...props }: ViewProps): ReactElement {
  return <Card {...props} style={[styles.card, { borderColor: useColors().border }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, boxShadow: SHADOWS.floating },
});
