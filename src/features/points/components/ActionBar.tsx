import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsNarrowScreen } from '../../../components/hooks/useIsNarrowScreen';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

export const ACTION_BAR_HEIGHT = 56;
const MAX_INLINE_ACTION_COUNT = 3;
const MAX_FONT_SCALE = 1.15;

export interface BarAction {
  readonly icon: IconName;
  readonly title: string;
  /** The accessible name, where the short title is not clear by itself. */
  readonly label?: string;
  readonly onPress: () => void;
}

interface ActionBarProps {
  readonly actions: readonly BarAction[];
  readonly isDisabled?: boolean;
  /** Replaces the actions with a spinner and this text. */
  readonly busyText?: string;
}

export function ActionBar({ actions, isDisabled, busyText }: ActionBarProps): ReactElement {
  const colors = useColors();
  const isStacked = useIsNarrowScreen() || actions.length > MAX_INLINE_ACTION_COUNT;
  const renderText = (text: string): ReactElement => (
    <AppText
      variant="button"
      color="onInverseSurface"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={isStacked && busyText === undefined ? styles.stackedTitle : styles.title}
    >
      {text}
    </AppText>
  );
  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      {busyText === undefined ? (
        actions.map(({ icon, title, label = title, onPress }) => (
          <Touchable
            key={title}
            label={label}
            onPress={onPress}
            disabled={isDisabled}
            style={[styles.action, !isStacked && styles.inline]}
          >
            <Icon name={icon} size={20} color={colors.onInverseSurface} />
            {renderText(title)}
          </Touchable>
        ))
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={busyText}
          style={[styles.action, styles.inline]}
        >
          <ActivityIndicator color={colors.onInverseSurface} aria-hidden />
          {renderText(busyText)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: ACTION_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: RADII.row,
    boxShadow: SHADOWS.floating,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  inline: { flexDirection: 'row', gap: 8 },
  title: { fontSize: 14 },
  stackedTitle: { fontSize: 12 },
});
