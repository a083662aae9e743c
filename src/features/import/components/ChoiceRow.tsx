import { useState, type ReactElement } from 'react';
import { OptionSheet, type Option } from '../../../components/OptionSheet';
import { Row, type RowContentProps } from '../../../components/Row';

interface ChoiceRowProps<TValue> extends RowContentProps {
  readonly valueLabel: string;
  readonly options: readonly Option<TValue>[];
  readonly selectedValue: TValue;
  readonly onSelect: (value: TValue) => void;
}

/** A row that shows a value, and opens a sheet to change it. */
export function ChoiceRow<TValue>(props: ChoiceRowProps<TValue>): ReactElement {
  const { valueLabel, options, selectedValue, onSelect, ...content } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...content} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={content.title}
          options={options}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
