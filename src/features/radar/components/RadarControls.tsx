import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Tone } from '../../../theme/colors';
import { DRIVING_TARGET_SIZE, RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { useBackgroundSwitch } from '../../permissions/hooks/useBackgroundSwitch';

export function RadarControls(): ReactElement {
  const colors = useColors();
  const { driving } = useServices();
  const background = useBackgroundSwitch();
  const isBackgroundOn = background.status !== 'off';
  const isMuted = useDrive((state) => state.isMuted);
  const isMarking = useDrive((state) => state.isMarking);
  return (
    <View testID="driving-controls" style={styles.row}>
      <DrivingSwitch
        label="Background"
        icon={isBackgroundOn ? 'bell-ring' : 'bell-off-outline'}
        tone="success"
        isOn={isBackgroundOn}
        onPress={background.toggle}
      />
      <Touchable
        label="Mark here"
        aria-busy={isMarking}
        onPress={() => driving.markHere()}
        style={[styles.control, styles.mark, { backgroundColor: colors.button }]}
      >
        <Icon
          name={isMarking ? 'crosshairs-gps' : 'map-marker-plus'}
          size={24}
          color={colors.onColor}
        />
        <AppText variant="sectionTitle" color="onColor" allowFontScaling={false}>
          {isMarking ? 'Marking…' : 'Mark here'}
        </AppText>
      </Touchable>
      <DrivingSwitch
        label="Mute"
        icon={isMuted ? 'volume-off' : 'volume-high'}
        tone="warning"
        isOn={isMuted}
        onPress={() => driving.setMuted(!isMuted)}
      />
    </View>
  );
}

interface DrivingSwitchProps {
  readonly label: string;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly isOn: boolean;
  readonly onPress: () => void;
}

function DrivingSwitch({ label, icon, tone, isOn, onPress }: DrivingSwitchProps): ReactElement {
  const colors = useColors();
  const color = isOn ? (`${tone}Text` as const) : 'text';
  const backgroundColor = isOn ? colors[`${tone}Tint`] : colors.card;
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.control, styles.switch, { backgroundColor }]}
    >
      <Icon name={icon} size={26} color={colors[color]} />
      <AppText variant="caption" color={color} allowFontScaling={false} style={styles.switchLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  control: {
    height: DRIVING_TARGET_SIZE,
    borderRadius: RADII.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The label wraps below the icon on a narrow phone.
  mark: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    paddingHorizontal: 12,
  },
  switch: { width: 72, gap: 2 },
  switchLabel: { fontSize: 11 },
});
