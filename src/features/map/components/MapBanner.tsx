import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import type { LabelledAction } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { MAX_MAP_FONT_SCALE } from './mapMetrics';

interface MapBannerProps {
  readonly icon: IconName;
  readonly text: string;
  readonly action?: LabelledAction;
}

/** A dark strip under the top card. Unlike a `Notice` it is opaque, to be legible over tiles. */
export function MapBanner({ icon, text, action }: MapBannerProps): ReactElement {
  const colors = useColors();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
      <Icon name={icon} size={18} color={colors.onInverseSurface} />
      <AppText
        variant="caption"
        color="onInverseSurface"
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText
            variant="button"
            color="inverseAccent"
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1, paddingVertical: 11, fontWeight: '600' },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
