import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { Card } from './Card';
import { usePulse } from './hooks/usePulse';

interface SkeletonRowsProps {
  /** Says what is loading, for screen readers. */
  readonly label: string;
  readonly rowCount?: number;
}

export function SkeletonRows({ label, rowCount = 5 }: SkeletonRowsProps): ReactElement {
  const blockColor = { backgroundColor: useColors().border };
  const phase = usePulse(1400);
  const fade = useAnimatedStyle(() => ({ opacity: 1 - Math.abs(phase.get() - 0.5) }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.rows, fade]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.tile, blockColor]} />
          <View style={styles.lines}>
            <View style={[styles.title, blockColor]} />
            <View style={[styles.subtitle, blockColor]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.row,
  },
  tile: { width: 44, height: 44, borderRadius: 13 },
  lines: { flex: 1, gap: 8 },
  title: { width: '65%', height: 14, borderRadius: 7 },
  subtitle: { width: '40%', height: 10, borderRadius: 5 },
});
