import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useCategory } from '../../../components/hooks/useCategory';
import { useSetting } from '../../../components/hooks/useServices';
import { PillSelector } from '../../../components/PillSelector';
import { Section } from '../../../components/Section';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import { parseSpeedLimitField } from '../../../domain/forms/pointFieldRules';
import type { DirectionMode, PointFormValues } from '../../../domain/forms/pointForm';
import { getSpeedUnit } from '../../../domain/text/units';
import { DirectionSlider } from './DirectionSlider';
import { FormTextField } from './FormTextField';

const DIRECTION_OPTIONS: readonly { value: DirectionMode; label: string }[] = [
  { value: 'any', label: 'Any' },
  { value: 'oneWay', label: 'One way' },
  { value: 'bothWays', label: 'Both ways' },
];

/** The speed limit and the direction of the traffic that the point applies to. */
export function RoadSection(): ReactElement {
  const units = useSetting('units');
  const mode = useController<PointFormValues, 'directionMode'>({ name: 'directionMode' }).field;
  const heading = useController<PointFormValues, 'directionDeg'>({ name: 'directionDeg' }).field;
  const category = useCategory(useWatch<PointFormValues, 'categoryId'>({ name: 'categoryId' }));
  const speedLimitText = useWatch<PointFormValues, 'speedLimit'>({ name: 'speedLimit' });
  const speedLimitKmh = parseSpeedLimitField(speedLimitText, units).value;
  const hasDirection = mode.value !== 'any';
  const footnote =
    hasDirection && !category.matchDirection
      ? `It alerts in every direction until you switch on “Match direction” for ${category.name}.`
      : undefined;

  return (
    <Section label="Road" footnote={footnote}>
      <View style={styles.speedLimit}>
        <View style={styles.speedLimitField}>
          <FormTextField
            name="speedLimit"
            label={`Speed limit (${getSpeedUnit(units)})`}
            placeholder="None"
            keyboardType="number-pad"
            returnKeyType="done"
          />
        </View>
        {speedLimitKmh !== undefined && (
          <View style={styles.sign}>
            <SpeedLimitSign speedLimitKmh={speedLimitKmh} size={48} />
          </View>
        )}
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.directionLabel}>
        Direction
      </AppText>
      <PillSelector
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={mode.value}
        onChange={mode.onChange}
      />
      {hasDirection && (
        <DirectionSlider
          directionDeg={heading.value}
          isBidirectional={mode.value === 'bothWays'}
          onChange={heading.onChange}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  speedLimit: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  speedLimitField: { flex: 1 },
  sign: { paddingBottom: 8 },
  directionLabel: { marginTop: 6, marginBottom: -2 },
});
