import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { convertFromKmh, formatSpeed } from '../domain/text/units';
import { SIGN_COLORS } from '../theme/colors';
import { useSetting } from './hooks/useServices';

interface SpeedLimitSignProps {
  readonly speedLimitKmh: number;
  readonly size?: number;
  /** Adds a white rim, without which the ring vanishes on a red background. */
  readonly hasRim?: boolean;
}

/** A round road sign with the limit in the user's units. */
export function SpeedLimitSign({
  speedLimitKmh,
  size = 34,
  hasRim,
}: SpeedLimitSignProps): ReactElement {
  const units = useSetting('units');
  const limit = convertFromKmh(speedLimitKmh, units);
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: size * 0.1 };
  const fontSize = size * (limit < 100 ? 0.42 : 0.35);
  return (
    <View
      accessible
      role="img"
      aria-label={`Speed limit ${formatSpeed(speedLimitKmh, units)}`}
      style={[styles.sign, shape, { outlineWidth: hasRim ? size * 0.04 : 0 }]}
    >
      <Text allowFontScaling={false} style={[styles.limit, { fontSize }]}>
        {limit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SIGN_COLORS.face,
    borderColor: SIGN_COLORS.ring,
    outlineColor: SIGN_COLORS.face,
    outlineStyle: 'solid',
  },
  limit: { color: SIGN_COLORS.text, fontWeight: '800', letterSpacing: -0.3 },
});
