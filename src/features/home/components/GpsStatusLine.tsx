import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useDrive, useSetting } from '../../../components/hooks/useServices';
import { formatDistance } from '../../../domain/text/units';
import type { GpsStatus } from '../../../store/driveStore';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';

const APPEARANCE_BY_STATUS: Readonly<Record<GpsStatus, { text: string; color: ColorName }>> = {
  off: { text: 'GPS off', color: 'secondaryText' },
  searching: { text: 'Looking for GPS…', color: 'warning' },
  good: { text: 'GPS good', color: 'success' },
  weak: { text: 'GPS weak', color: 'warning' },
  lost: { text: 'No GPS signal', color: 'danger' },
};

export function GpsStatusLine(): ReactElement {
  const colors = useColors();
  const units = useSetting('units');
  const { text, color } = APPEARANCE_BY_STATUS[useDrive((state) => state.gpsStatus)];
  const accuracyText = useDrive(({ gpsStatus, fix }) => {
    const hasSignal = gpsStatus === 'good' || gpsStatus === 'weak';
    return hasSignal && fix?.accuracyM !== undefined
      ? ` · ±${formatDistance(fix.accuracyM, units)}`
      : '';
  });
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text + accuracyText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  text: { flexShrink: 1 },
});
