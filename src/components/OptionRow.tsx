import type { ReactElement } from 'react';
import { useColors } from '../theme/theme';
import { Icon } from './Icon';
import { Row, type RowContentProps } from './Row';
import { Touchable } from './Touchable';

interface OptionRowProps extends RowContentProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps): ReactElement {
  const colors = useColors();
  const indicator = isSelected ? (
    <Icon name="check-circle" size={24} color={colors.accentText} />
  ) : (
    <Icon name="circle-outline" size={24} color={colors.secondaryText} />
  );
  return (
    <Touchable
      role="radio"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row {...content} trailing={indicator} />
    </Touchable>
  );
}
