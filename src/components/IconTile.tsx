import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  /** `#RRGGBB`. */
  readonly color: string;
  readonly size?: number;
}

export function IconTile({ icon, color, size = 44 }: IconTileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
