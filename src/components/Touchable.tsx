import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name, which every control needs. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role (button by default), a label and pressed feedback. */
export function Touchable({ label, style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
