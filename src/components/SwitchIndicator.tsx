import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/theme';

const THUMB_TRAVEL = 20;

/** Only draws the state: the whole surrounding row or card is the control, with the switch role. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.button : colors.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onColor }, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  thumb: { width: 24, height: 24, borderRadius: 12, boxShadow: SHADOWS.thumb },
});
