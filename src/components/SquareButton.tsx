import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SquareButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'card' | 'primary' | 'plain';
  readonly size?: number;
  readonly isDisabled?: boolean;
}

/** An icon-only button. */
export function SquareButton(props: SquareButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'card', size = MIN_TARGET_SIZE, isDisabled } = props;
  const colors = useColors();
  const isPrimary = variant === 'primary';
  const surface = {
    backgroundColor: isPrimary ? colors.button : colors.card,
    borderColor: isPrimary ? colors.button : colors.border,
    borderWidth: 1,
    boxShadow: SHADOWS.card,
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size }, variant !== 'plain' && surface]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={isPrimary ? colors.onColor : colors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.control, alignItems: 'center', justifyContent: 'center' },
});
