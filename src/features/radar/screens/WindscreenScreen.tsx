import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { useDrive, useSetting } from '../../../components/hooks/useServices';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import { formatDistance, getSpeedUnit } from '../../../domain/text/units';
import { WINDSCREEN_COLORS } from '../../../theme/colors';
import { DRIVING_TARGET_SIZE, PAGE_PADDING } from '../../../theme/metrics';
import { DARK_THEME, ThemeContext } from '../../../theme/theme';
import { useDrivingDisplay } from '../hooks/useDrivingDisplay';
import { useDisplaySpeed } from '../hooks/useLiveFix';

/** Mirrored figures on black, which read correctly as a reflection in the windscreen. */
export function WindscreenScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  useDrivingDisplay();
  return (
    <ThemeContext value={DARK_THEME}>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, PAGE_PADDING) },
        ]}
      >
        <MirroredReadouts />
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
          style={styles.hint}
        >
          Lay the phone on the dashboard with its top towards you, and turn the brightness up.
        </AppText>
        <ActionButton
          label="Back to radar"
          variant="dark"
          icon="radar"
          onPress={() => navigation.goBack()}
          style={styles.exit}
        />
      </View>
    </ThemeContext>
  );
}

function MirroredReadouts(): ReactElement {
  const units = useSetting('units');
  const speed = useDisplaySpeed();
  const isSignalLost = useDrive((state) => state.gpsStatus === 'lost');
  const isMuted = useDrive((state) => state.isMuted);
  const alert = useDrive((state) => (state.gpsStatus === 'lost' ? undefined : state.alert));
  const { width, height } = useSafeAreaFrame();
  const speedFontSize = Math.min(width * 0.48, height * 0.24);
  const speedColor = {
    color: alert?.isOverLimit ? WINDSCREEN_COLORS.alert : WINDSCREEN_COLORS.text,
  };
  const speedCaption = alert?.isOverLimit ? 'too fast' : getSpeedUnit(units);
  return (
    <View testID="windscreen-readouts" style={styles.mirrored}>
      <View style={styles.half}>
        <Text
          allowFontScaling={false}
          style={[styles.figure, speedColor, { fontSize: speedFontSize }]}
        >
          {speed ?? '–'}
        </Text>
        <Text allowFontScaling={false} style={[styles.caption, speedColor]}>
          {isSignalLost ? 'No GPS signal' : `${speedCaption}${isMuted ? ' · muted' : ''}`}
        </Text>
      </View>
      <View style={styles.half}>
        {alert?.point.speedLimitKmh !== undefined && (
          <SpeedLimitSign speedLimitKmh={alert.point.speedLimitKmh} size={speedFontSize * 0.75} />
        )}
        {alert && (
          <Text
            allowFontScaling={false}
            style={[
              styles.figure,
              { color: WINDSCREEN_COLORS.alert, fontSize: speedFontSize * 0.48 },
            ]}
          >
            {formatDistance(alert.distanceM, units)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
    backgroundColor: WINDSCREEN_COLORS.page,
  },
  mirrored: { flex: 1, transform: [{ scaleX: -1 }] },
  half: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  figure: { fontWeight: '800', fontVariant: ['tabular-nums'] },
  caption: { fontSize: 30, fontWeight: '700' },
  hint: { textAlign: 'center' },
  exit: { minHeight: DRIVING_TARGET_SIZE },
});
