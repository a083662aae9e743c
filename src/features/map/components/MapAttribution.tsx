import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../components/hooks/useServices';
import { applyOpacity } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';

/** The tile source's credit, while any of its images is on screen. Its line is always reserved. */
export function MapAttribution(): ReactElement {
  const { card } = useColors();
  const attribution = useStore(useServices().tiles, (state) =>
    state.tiles.some(({ image }) => image) ? state.attribution : undefined,
  );
  const background = attribution !== undefined && { backgroundColor: applyOpacity(card, 0.8) };
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.2} style={[styles.text, background]}>
      {attribution}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The margin leaves the bottom left corner to the native map's logo.
  text: {
    alignSelf: 'flex-end',
    minHeight: 18,
    marginLeft: 72,
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
    fontSize: 11,
    lineHeight: 18,
    pointerEvents: 'none',
  },
});
