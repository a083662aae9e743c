import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { applyOpacity, GRADIENTS } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

const RING_DIAMETERS = [104, 176, 248];
const EMBLEM_DIAMETER = 60;
const MARKER_DIAMETER = 30;

/** Offsets from the emblem's centre; each marker sits on a ring. */
const MARKERS: readonly { icon: IconName; x: number; y: number }[] = [
  { icon: 'camera', x: -83, y: -29 },
  { icon: 'traffic-light', x: 85, y: 23 },
  { icon: 'speedometer', x: 120, y: -31 },
  { icon: 'school', x: -121, y: 27 },
];

interface UpgradeHeroProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
}

/** A radar with points around an emblem, above the screen's headline. */
export function UpgradeHero({ icon, title, message }: UpgradeHeroProps): ReactElement {
  const { onColor, button } = useColors();
  const ringColors = {
    borderColor: applyOpacity(onColor, 0.14),
    backgroundColor: applyOpacity(onColor, 0.02),
  };
  return (
    <LinearGradient colors={GRADIENTS.accent} style={styles.hero}>
      <View style={styles.illustration} aria-hidden>
        {RING_DIAMETERS.map((diameter) => (
          <View
            key={diameter}
            style={[styles.circle, styles.ring, ringColors, { width: diameter, height: diameter }]}
          />
        ))}
        {MARKERS.map(({ icon: markerIcon, x, y }) => (
          <View
            key={markerIcon}
            style={[
              styles.circle,
              styles.marker,
              {
                backgroundColor: applyOpacity(onColor, 0.22),
                transform: [{ translateX: x }, { translateY: y }],
              },
            ]}
          >
            <Icon name={markerIcon} size={17} color={onColor} />
          </View>
        ))}
        <View style={[styles.circle, styles.emblem, { backgroundColor: onColor }]}>
          <Icon name={icon} size={32} color={button} />
        </View>
      </View>
      <AppText variant="pageTitle" color="onColor" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onColor" style={styles.text}>
        {message}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.hero, padding: 20, gap: 6, overflow: 'hidden' },
  illustration: { height: 92, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 1 },
  marker: { width: MARKER_DIAMETER, height: MARKER_DIAMETER },
  emblem: { width: EMBLEM_DIAMETER, height: EMBLEM_DIAMETER },
  text: { textAlign: 'center' },
});
