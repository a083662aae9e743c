import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClusterCount } from '../../domain/map/clusters';
import { applyOpacity } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { AppText } from '../AppText';
import { createDiscStyle, MARKER_FRAME_STYLE } from './markerFrame';

const HALO_WIDTH = 5;

/** A count on a disc that grows with its number of digits. */
export function ClusterBubble({ count }: { readonly count: number }): ReactElement {
  const colors = useColors();
  const size = 30 + 5 * Math.min(String(count).length, 4);
  const haloColor = applyOpacity(colors.accent, 0.3);
  return (
    <View collapsable={false} style={MARKER_FRAME_STYLE}>
      <View style={[createDiscStyle(size + 2 * HALO_WIDTH), { backgroundColor: haloColor }]}>
        <View style={[createDiscStyle(size), { backgroundColor: colors.button }]}>
          <AppText variant="button" color="onColor" allowFontScaling={false} style={styles.count}>
            {formatClusterCount(count)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { userSelect: 'none' },
});
