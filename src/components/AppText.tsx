import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  readonly children: ReactNode;
  readonly variant?: TextVariant;
  readonly color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
