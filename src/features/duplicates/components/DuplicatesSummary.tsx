import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useSetting } from '../../../components/hooks/useServices';
import { Section } from '../../../components/Section';
import { createSteps, SliderField } from '../../../components/SliderField';
import {
  countDuplicates,
  TOLERANCE_RANGE_M,
  type DuplicateGroup,
} from '../../../domain/duplicates/findDuplicates';
import { formatCount } from '../../../domain/text/format';
import { formatDistance } from '../../../domain/text/units';

/** Finer at small tolerances, where a metre changes the result. */
const TOLERANCE_STEPS_M = [
  ...createSteps(TOLERANCE_RANGE_M.min, 20, 1),
  ...createSteps(25, TOLERANCE_RANGE_M.max, 5),
];

interface DuplicatesSummaryProps {
  readonly groups: readonly DuplicateGroup[];
  readonly toleranceM: number;
  readonly onToleranceChange: (toleranceM: number) => void;
}

/** The tolerance slider, and what "Keep first of each" would delete at that tolerance. */
export function DuplicatesSummary(props: DuplicatesSummaryProps): ReactElement {
  const { groups, toleranceM, onToleranceChange } = props;
  const units = useSetting('units');
  const duplicatesText = formatCount(countDuplicates(groups), 'duplicate');
  return (
    <View style={styles.summary}>
      <Section>
        <SliderField
          label="Tolerance"
          value={toleranceM}
          steps={TOLERANCE_STEPS_M}
          formatValue={(value) => (value === 0 ? 'Same position' : formatDistance(value, units))}
          onChange={onToleranceChange}
        />
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          Points this close together count as duplicates, whatever their name or category.
        </AppText>
      </Section>
      {groups.length > 0 && (
        <View style={styles.result}>
          <AppText variant="sectionTitle" role="heading">
            {duplicatesText} in {formatCount(groups.length, 'group')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            The point added first stays. You can undo this.
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, paddingBottom: 12 },
  hint: { marginBottom: 10 },
  result: { gap: 2, marginHorizontal: 4 },
});
