import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  // A tap delivers all the events of its gesture before the next render.
  const isSlidingRef = useRef(false);
  const valueIndex = findNearestIndex(steps, value);
  const valueText = formatValue(draggedValue ?? value);
  const getStep = (index: number): number => steps[Math.round(index)] ?? value;

  function commitStep(index: number): void {
    if (getStep(index) !== value) onChange(getStep(index));
  }

  function handleValueChange(index: number): void {
    // A hardware keyboard changes the value without starting or completing a gesture.
    if (!isSlidingRef.current) {
      commitStep(index);
      return;
    }
    setDraggedValue(getStep(index));
    onPreview?.(getStep(index));
  }

  function handleSlidingComplete(index: number): void {
    isSlidingRef.current = false;
    setDraggedValue(undefined);
    commitStep(index);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    commitStep(valueIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="button">{valueText}</AppText>
      </View>
      {/* VoiceOver cannot adjust the library's view, and iOS does not map `role="slider"`. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View aria-hidden>
          <Slider
            testID="slider"
            value={valueIndex}
            minimumValue={0}
            maximumValue={steps.length - 1}
            step={1}
            onSlidingStart={() => {
              isSlidingRef.current = true;
            }}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.button}
            style={styles.slider}
          />
        </View>
      </View>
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
    marginBottom: -4,
  },
  label: { flexShrink: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
