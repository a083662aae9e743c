import type { ReactElement } from 'react';
import { Row, type RowContentProps } from './Row';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowContentProps {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      onPress={() => {
        onChange(!isOn);
      }}
    >
      <Row {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}
