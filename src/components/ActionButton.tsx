import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { getTintStyle } from '../theme/tintStyle';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'button', foreground: 'onColor' },
  tonal: { background: 'accentTint', foreground: 'accentText' },
  dark: { background: 'inverseSurface', foreground: 'onInverseSurface' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  text: { background: undefined, foreground: 'accentText' },
} as const satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

interface ActionButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy = false, style } = props;
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.text,
        variant === 'tonal' && getTintStyle(colors, 'accent'),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors[foreground]} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  text: { minHeight: 48, minWidth: 48, paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
