import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { createSteps, SliderField } from '../../../components/SliderField';
import { formatCompassPoint } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';

const DIRECTION_STEPS_DEG = createSteps(0, 355, 5);

interface DirectionSliderProps {
  readonly directionDeg: number;
  readonly isBidirectional: boolean;
  readonly onChange: (directionDeg: number) => void;
}

/** The heading of the traffic, beside a north-up arrow that turns with it. */
export function DirectionSlider(props: DirectionSliderProps): ReactElement {
  const { directionDeg, isBidirectional, onChange } = props;
  const colors = useColors();

  function formatHeading(headingDeg: number): string {
    const opposite = isBidirectional ? ` and ${formatCompassPoint(headingDeg + 180)}` : '';
    return `${formatCompassPoint(headingDeg)}${opposite} · ${Math.round(headingDeg)}°`;
  }

  return (
    <View style={styles.row}>
      <View style={[styles.dial, { backgroundColor: colors.accentTint }]}>
        <View style={{ transform: [{ rotate: `${directionDeg}deg` }] }}>
          <Icon
            name={isBidirectional ? 'arrow-up-down-bold' : 'arrow-up-bold'}
            size={30}
            color={colors.accent}
          />
        </View>
      </View>
      <View style={styles.slider}>
        <SliderField
          label="Traffic heads"
          value={directionDeg}
          steps={DIRECTION_STEPS_DEG}
          formatValue={formatHeading}
          onPreview={onChange}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  dial: { width: 52, height: 52, borderRadius: 26, alignItems: 'center', justifyContent: 'center' },
  slider: { flex: 1 },
});
