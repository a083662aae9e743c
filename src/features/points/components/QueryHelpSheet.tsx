import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useClosingAction } from '../../../components/hooks/useClosingAction';
import { useSetting } from '../../../components/hooks/useServices';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { getQueryExamples } from '../queryExamples';

interface QueryHelpSheetProps {
  readonly onSelect: (query: string) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

export function QueryHelpSheet({ onSelect, onClose }: QueryHelpSheetProps): ReactElement {
  const examples = getQueryExamples(useSetting('units'));
  const closeAndRun = useClosingAction(onClose);
  return (
    <Sheet title="How to search" onClose={onClose}>
      <AppText color="secondaryText" style={styles.paragraph}>
        Type part of a name, or tap an example and change it.
      </AppText>
      {examples.map(({ icon, description, query }) => (
        <Row
          key={query}
          icon={icon}
          title={description}
          subtitle={query}
          onPress={() => closeAndRun(() => onSelect(query))}
        />
      ))}
      <AppText variant="caption" color="secondaryText" style={styles.paragraph}>
        {'Compare with <  <=  >  >=  =  != and, for text, ~ (contains). Join conditions with ' +
          '“and”, “or”, “not” and brackets. A number without a unit is in metres or km/h.'}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginVertical: 8 },
});
