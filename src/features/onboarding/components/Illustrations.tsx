import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useSetting } from '../../../components/hooks/useServices';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import { convertToKmh, formatDistance } from '../../../domain/text/units';
import { applyOpacity, GRADIENTS } from '../../../theme/colors';
import { RADII, SHADOWS } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

/** Illustrations are drawn in a square of this size and scaled to the page. */
export const ILLUSTRATION_SIZE = 300;
const RING_DIAMETERS = [300, 220, 140];

export function AlertIllustration(): ReactElement {
  const colors = useColors();
  const units = useSetting('units');
  return (
    <Rings color={colors.accent}>
      <LinearGradient colors={GRADIENTS.accent} style={styles.centerDisc}>
        <Icon name="navigation" size={42} color={colors.onColor} />
      </LinearGradient>
      <FloatingIcon icon="traffic-light" color={colors.warning} position={{ left: 22, top: 176 }} />
      <FloatingIcon icon="cctv" color={colors.violet} position={{ right: 34, top: 206 }} />
      <LinearGradient colors={GRADIENTS.alert} style={styles.banner}>
        <Icon name="camera" size={28} color={colors.onColor} />
        <AppText variant="readout" color="onColor" allowFontScaling={false}>
          {formatDistance(280, units)}
        </AppText>
        <SpeedLimitSign speedLimitKmh={convertToKmh(50, units)} size={44} hasRim />
      </LinearGradient>
    </Rings>
  );
}

export function PrivacyIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Rings color={colors.success}>
      <Card style={[styles.phone, { borderColor: colors.text }]}>
        <View style={[styles.speaker, { backgroundColor: colors.text }]} />
        <Icon name="shield-lock" size={64} color={colors.success} />
      </Card>
      <FloatingIcon
        icon="cloud-off-outline"
        color={colors.accent}
        position={{ left: 20, top: 66 }}
      />
      <FloatingIcon
        icon="account-off-outline"
        color={colors.violet}
        position={{ right: 14, top: 110 }}
      />
      <FloatingIcon
        icon="eye-off-outline"
        color={colors.warning}
        position={{ left: 34, top: 200 }}
      />
    </Rings>
  );
}

export function ImportIllustration(): ReactElement {
  const colors = useColors();
  const files = [
    { name: 'cameras.csv', icon: 'camera', color: colors.danger, rotate: '-5deg' },
    { name: 'red-lights.gpx', icon: 'traffic-light', color: colors.warning, rotate: '3deg' },
    { name: 'europe.ov2', icon: 'earth', color: colors.accent, rotate: '-2deg' },
  ] as const;
  return (
    <Rings color={colors.violet}>
      {files.map(({ name, icon, color, rotate }) => (
        <Card key={name} style={[styles.file, { transform: [{ rotate }] }]}>
          <IconTile icon={icon} color={color} size={40} />
          <AppText variant="rowTitle" allowFontScaling={false} style={styles.fileName}>
            {name}
          </AppText>
          <Icon name="check-circle" color={colors.success} />
        </Card>
      ))}
    </Rings>
  );
}

function Rings({
  color,
  children,
}: {
  readonly color: string;
  readonly children: ReactNode;
}): ReactElement {
  const backgroundColor = applyOpacity(color, 0.09);
  return (
    <View style={styles.canvas}>
      {RING_DIAMETERS.map((diameter) => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter, backgroundColor }]}
        />
      ))}
      {children}
    </View>
  );
}

interface FloatingIconProps {
  readonly icon: IconName;
  readonly color: string;
  readonly position: ViewStyle;
}

function FloatingIcon({ icon, color, position }: FloatingIconProps): ReactElement {
  return (
    <Card style={[styles.floatingIcon, position]}>
      <Icon name={icon} size={26} color={color} />
    </Card>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  canvas: { ...CENTERED, width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, gap: 10 },
  ring: { position: 'absolute', borderRadius: ILLUSTRATION_SIZE },
  centerDisc: { ...CENTERED, width: 80, height: 80, borderRadius: 40 },
  floatingIcon: { position: 'absolute', padding: 12, borderRadius: RADII.row },
  banner: {
    ...CENTERED,
    position: 'absolute',
    top: 18,
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  phone: { ...CENTERED, width: 112, height: 200, borderWidth: 5, borderRadius: RADII.sheet },
  speaker: { position: 'absolute', top: 8, width: 36, height: 8, borderRadius: 4 },
  file: {
    width: 236,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    boxShadow: SHADOWS.floating,
  },
  fileName: { flex: 1 },
});
