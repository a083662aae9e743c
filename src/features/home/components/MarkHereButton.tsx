import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { usePulse } from '../../../components/hooks/usePulse';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { applyOpacity, GRADIENTS } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';
import { useLocationBlocker } from '../../permissions/hooks/useLocationBlocker';

const DIAMETER_TO_SCREEN_HEIGHT = 0.138;
const MIN_DIAMETER = 88;
/** How far the halo reaches beyond the button, as a fraction of its diameter. */
const HALO_GROWTH = 0.2;

export function MarkHereButton(): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { driving } = useServices();
  const blocker = useLocationBlocker();
  const isMarking = useDrive((state) => state.isMarking);
  const diameter = Math.max(MIN_DIAMETER, useSafeAreaFrame().height * DIAMETER_TO_SCREEN_HEIGHT);
  const phase = usePulse(2200, useIsFocused());
  const pulse = useAnimatedStyle(() => ({
    opacity: 1 - phase.get(),
    transform: [{ scale: 1 + HALO_GROWTH * phase.get() }],
  }));

  function markHere(): void {
    if (blocker) navigation.navigate('Tabs', { screen: 'Radar' });
    else driving.markHere();
  }

  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <View style={[styles.centered, { height: diameter * (1 + HALO_GROWTH) }]}>
      <View
        style={[
          styles.halo,
          styles.fullHalo,
          circle,
          { backgroundColor: applyOpacity(colors.accent, 0.1) },
        ]}
      />
      <Animated.View
        style={[styles.halo, circle, { backgroundColor: applyOpacity(colors.accent, 0.45) }, pulse]}
      />
      <Touchable label="Mark here" aria-busy={isMarking} onPress={markHere}>
        <LinearGradient colors={GRADIENTS.accent} style={[styles.centered, circle]}>
          <Icon
            name={isMarking ? 'crosshairs-gps' : 'map-marker-plus'}
            size={diameter * 0.36}
            color={colors.onColor}
          />
          <AppText
            variant="button"
            color="onColor"
            allowFontScaling={false}
            style={{ fontSize: diameter * 0.14 }}
          >
            {isMarking ? 'Marking…' : 'Mark here'}
          </AppText>
        </LinearGradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute' },
  fullHalo: { transform: [{ scale: 1 + HALO_GROWTH }] },
});
