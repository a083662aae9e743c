import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';

interface SliderFieldProps {
  readonly label: string;
  readonly value: number;
  /** The selectable values in ascending order. They need not be evenly spaced. */
  readonly steps: readonly number[];
  readonly formatValue: (value: number) => string;
  /** Called once per gesture, on release, or once per screen-reader step. */
  readonly onChange: (value: number) => void;
  /** Called for each step during a gesture. */
  readonly onPreview?: (value: number) => void;
}

export function SliderField(props: SliderFieldProps): ReactElement {
  const { label, value, steps, formatValue, onChange, onPreview } = props;
  const colors = useColors();
  const [draggedValue, setDraggedValue] = useState<number>();
  const valueText = formatValue(draggedValue ?? value);
  const getStep = (index: number): number => steps[Math.round(index)] ?? value;

  function handleValueChange(index: number): void {
    // A screen reader changes the value without starting or completing a gesture.
    if (draggedValue === undefined) {
      onChange(getStep(index));
      return;
    }
    setDraggedValue(getStep(index));
    onPreview?.(getStep(index));
  }

  function handleSlidingComplete(index: number): void {
    setDraggedValue(undefined);
    if (getStep(index) !== value) onChange(getStep(index));
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="button">{valueText}</AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={findNearestIndex(steps, value)}
        minimumValue={0}
        maximumValue={steps.length - 1}
        step={1}
        onSlidingStart={() => {
          setDraggedValue(value);
        }}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.button}
        style={styles.slider}
      />
    </View>
  );
}

/** Evenly spaced steps from `min` to `max`, both included. */
export function createSteps(min: number, max: number, stepSize: number): number[] {
  const stepCount = Math.floor((max - min) / stepSize) + 1;
  return Array.from({ length: stepCount }, (_, index) => min + index * stepSize);
}

function findNearestIndex(steps: readonly number[], value: number): number {
  const differences = steps.map((step) => Math.abs(step - value));
  return differences.indexOf(Math.min(...differences));
}

const styles = StyleSheet.create({
  field: { paddingTop: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: { flexShrink: 1 },
  slider: { height: MIN_TARGET_SIZE, marginTop: -4 },
});
