import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';

const TRACK_HEIGHT = 10;

interface ProgressTrackProps {
  readonly label: string;
  /** 0 to 1. */
  readonly progress: number;
  readonly tone?: Tone;
}

export function ProgressTrack({
  label,
  progress,
  tone = 'accent',
}: ProgressTrackProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {progress > 0 && (
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, minWidth: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
});
