import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useIsShortScreen } from '../../../components/hooks/useIsShortScreen';
import { useDrive, useSetting } from '../../../components/hooks/useServices';
import { formatCompassPoint } from '../../../domain/text/format';
import { getSpeedUnit, measureDistance } from '../../../domain/text/units';
import { GRADIENTS } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';
import { useDisplaySpeed, useLiveFix } from '../hooks/useLiveFix';

const UNKNOWN_VALUE = '–';

export function RadarReadouts(): ReactElement {
  return (
    <Card style={styles.card}>
      <HeadingReadout />
      <SpeedReadout />
      <DistanceReadout />
    </Card>
  );
}

function SpeedReadout(): ReactElement {
  const colors = useColors();
  const speed = useDisplaySpeed();
  const unit = getSpeedUnit(useSetting('units'));
  const isOverLimit = useDrive((state) => state.alert?.isOverLimit ?? false);
  const diameter = useIsShortScreen() ? 80 : 104;
  const surface = isOverLimit
    ? { backgroundColor: GRADIENTS.alert[0], borderColor: colors.onColor }
    : { backgroundColor: colors.page, borderColor: colors.accent };
  return (
    <View
      accessible
      aria-label={`Speed ${speed ?? 'unknown'} ${unit}${isOverLimit ? ', over the limit' : ''}`}
      style={[
        styles.speed,
        surface,
        { width: diameter, height: diameter, borderRadius: diameter / 2 },
      ]}
    >
      <AppText
        variant="hero"
        color="onColor"
        allowFontScaling={false}
        style={{ fontSize: diameter * 0.4, lineHeight: diameter * 0.44 }}
      >
        {speed ?? UNKNOWN_VALUE}
      </AppText>
      <AppText
        variant="caption"
        color={isOverLimit ? 'onColor' : 'secondaryText'}
        allowFontScaling={false}
      >
        {isOverLimit ? 'too fast' : unit}
      </AppText>
    </View>
  );
}

function HeadingReadout(): ReactElement {
  const headingDeg = useLiveFix((fix) =>
    fix.headingDeg === undefined ? undefined : Math.round(fix.headingDeg) % 360,
  );
  if (headingDeg === undefined) return <Readout value={UNKNOWN_VALUE} caption="heading" />;
  return <Readout value={formatCompassPoint(headingDeg)} caption={`heading ${headingDeg}°`} />;
}

function DistanceReadout(): ReactElement {
  const units = useSetting('units');
  const distance = useDrive(
    useShallow(({ gpsStatus, alert, nextPointDistanceM }) => {
      const distanceM = alert?.distanceM ?? nextPointDistanceM;
      return gpsStatus === 'lost' || distanceM === undefined
        ? undefined
        : measureDistance(distanceM, units);
    }),
  );
  if (!distance) return <Readout value={UNKNOWN_VALUE} caption="next point" />;
  return <Readout value={distance.value} caption={`${distance.unit} to next`} />;
}

function Readout({
  value,
  caption,
}: {
  readonly value: string;
  readonly caption: string;
}): ReactElement {
  return (
    <View accessible style={styles.readout}>
      <AppText variant={useIsShortScreen() ? 'pageTitle' : 'readout'} maxFontSizeMultiplier={1.15}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.15}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The round speed readout overhangs the card by the same amount above and below.
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, marginVertical: 8 },
  speed: { alignItems: 'center', justifyContent: 'center', borderWidth: 3, marginVertical: -10 },
  readout: { flex: 1, alignItems: 'center' },
});
