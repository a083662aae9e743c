import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { useDrive, useSetting } from '../../../components/hooks/useServices';
import { RADIANS_PER_DEGREE, type Coordinates } from '../../../domain/geo/coordinates';
import { formatDistance } from '../../../domain/text/units';
import { useColors } from '../../../theme/theme';
import { useRadarMotion } from '../hooks/useRadarMotion';
import { RadarCanvas } from './RadarCanvas';

const NORTH_MARKER_SIZE = 24;
const LABELLED_RING_FRACTIONS = [0.5, 1];

/** The round, heading-up display, `size` pixels across. */
export function RadarScope({ size }: { readonly size: number }): ReactElement {
  // The plane's origin is the nearest whole degree; a new origin restarts the motion.
  const lat = useDrive(({ fix }) => Math.round(fix?.lat ?? 0));
  const lon = useDrive(({ fix }) => Math.round(fix?.lon ?? 0));
  const origin = useMemo(() => ({ lat, lon }), [lat, lon]);
  return <ScopeAroundOrigin key={`${lat},${lon}`} size={size} origin={origin} />;
}

function ScopeAroundOrigin({
  size,
  origin,
}: {
  readonly size: number;
  readonly origin: Coordinates;
}): ReactElement {
  const units = useSetting('units');
  const rangeM = useDrive((state) => state.radarRangeM);
  const isSignalLost = useDrive((state) => state.gpsStatus === 'lost');
  const motion = useRadarMotion(origin);
  return (
    <View
      accessible
      role="img"
      aria-label={`Radar, range ${formatDistance(rangeM, units)}`}
      style={styles.scope}
    >
      <View style={isSignalLost && styles.stale}>
        <RadarCanvas size={size} origin={origin} motion={motion} />
      </View>
      {LABELLED_RING_FRACTIONS.map((fraction) => (
        <AppText
          key={fraction}
          variant="caption"
          color="secondaryText"
          allowFontScaling={false}
          style={[styles.ringLabel, { bottom: (size / 2) * (1 - fraction) + 5 }]}
        >
          {formatDistance(rangeM * fraction, units)}
        </AppText>
      ))}
      <NorthMarker radius={(size - NORTH_MARKER_SIZE) / 2} headingDeg={motion.headingDeg} />
    </View>
  );
}

function NorthMarker({
  radius,
  headingDeg,
}: {
  readonly radius: number;
  readonly headingDeg: SharedValue<number>;
}): ReactElement {
  const colors = useColors();
  const position = useAnimatedStyle(() => {
    const angle = -headingDeg.get() * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: radius * Math.sin(angle) },
        { translateY: -radius * Math.cos(angle) },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.north, { backgroundColor: colors.card, borderColor: colors.track }, position]}
    >
      <AppText variant="caption" allowFontScaling={false}>
        N
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scope: { alignItems: 'center', justifyContent: 'center' },
  stale: { opacity: 0.35 },
  ringLabel: { position: 'absolute', left: '50%', marginLeft: 6, fontSize: 12 },
  north: {
    position: 'absolute',
    width: NORTH_MARKER_SIZE,
    height: NORTH_MARKER_SIZE,
    borderRadius: NORTH_MARKER_SIZE / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
