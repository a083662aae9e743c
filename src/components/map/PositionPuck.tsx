import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../theme/colors';
import { SHADOWS } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { Icon } from '../Icon';
import { createDiscStyle, MARKER_FRAME_STYLE } from './markerFrame';

/** The driver's position: an arrow that points up and that the caller rotates, or a dot. */
export function PositionPuck({ hasHeading }: { readonly hasHeading: boolean }): ReactElement {
  const colors = useColors();
  const haloColor = applyOpacity(colors.accent, 0.18);
  const discStyle = [createDiscStyle(hasHeading ? 32 : 22), { backgroundColor: colors.onColor }];
  return (
    <View collapsable={false} style={[MARKER_FRAME_STYLE, { backgroundColor: haloColor }]}>
      <View style={[discStyle, styles.disc]}>
        {hasHeading ? (
          <Icon name="navigation" size={22} color={colors.button} />
        ) : (
          <View style={[createDiscStyle(15), { backgroundColor: colors.button }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { boxShadow: SHADOWS.thumb },
});
