import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsShortScreen } from '../../../components/hooks/useIsShortScreen';
import { useSetting } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import { measureDistance } from '../../../domain/text/units';
import type { ActiveAlert } from '../../../store/driveStore';
import { applyOpacity, GRADIENTS } from '../../../theme/colors';
import { RADII, SHADOWS } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

export const BANNER_HEIGHTS = { regular: 100, compact: 80 } as const;

interface AlertBannerProps {
  readonly alert: ActiveAlert;
  /** A control at the end of the banner. */
  readonly children?: ReactNode;
}

export function AlertBanner({ alert, children }: AlertBannerProps): ReactElement {
  const { point, category, distanceM, otherCount } = alert;
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  const { value, unit } = measureDistance(distanceM, useSetting('units'));
  const minHeight = isShortScreen ? BANNER_HEIGHTS.compact : BANNER_HEIGHTS.regular;
  return (
    <LinearGradient
      testID="alert-banner"
      colors={GRADIENTS.alert}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.banner, { minHeight }]}
    >
      <View
        style={[
          styles.iconDisc,
          isShortScreen && styles.compactIconDisc,
          { backgroundColor: applyOpacity(colors.onColor, 0.2) },
        ]}
      >
        <Icon name={category.icon} size={isShortScreen ? 20 : 26} color={colors.onColor} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="button"
          color="onColor"
          role="alert"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {point.name}
        </AppText>
        <View style={styles.distance}>
          <AppText variant={isShortScreen ? 'readout' : 'hero'} color="onColor">
            {value}
          </AppText>
          <AppText variant="sectionTitle" color="onColor" maxFontSizeMultiplier={1.2}>
            {unit}
          </AppText>
          {otherCount > 0 && (
            <AppText
              variant="caption"
              color="onColor"
              maxFontSizeMultiplier={1.2}
            >{`+${otherCount} more`}</AppText>
          )}
        </View>
      </View>
      {point.speedLimitKmh !== undefined && (
        <SpeedLimitSign speedLimitKmh={point.speedLimitKmh} size={isShortScreen ? 52 : 66} hasRim />
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  iconDisc: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactIconDisc: { width: 36, height: 36 },
  texts: { flex: 1 },
  distance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
});
