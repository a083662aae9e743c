import type { ReactElement, ReactNode } from 'react';
import { useClosingAction } from './hooks/useClosingAction';
import { OptionRow } from './OptionRow';
import type { RowContentProps } from './Row';
import { Sheet } from './Sheet';

export interface Option<TValue> extends RowContentProps {
  readonly value: TValue;
}

interface OptionSheetProps<TValue> {
  readonly title: string;
  readonly options: readonly Option<TValue>[];
  readonly selectedValue?: TValue;
  readonly onSelect: (value: TValue) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
  readonly footer?: ReactNode;
}

export function OptionSheet<TValue>(props: OptionSheetProps<TValue>): ReactElement {
  const { title, options, selectedValue, onSelect, onClose, footer } = props;
  const closeAndRun = useClosingAction(onClose);
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {options.map(({ value, ...content }, index) => (
        <OptionRow
          key={index}
          {...content}
          isSelected={value === selectedValue}
          onPress={() => closeAndRun(() => onSelect(value))}
        />
      ))}
    </Sheet>
  );
}
