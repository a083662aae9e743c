import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The banner that an `AdSlot` without an ad vendor renders. */
export function PlaceholderAd(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.fill, borderColor: colors.border }]}>
      <Icon name="bullhorn-outline" size={20} color={colors.secondaryText} />
      <AppText variant="label" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        Advertisement
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: RADII.row,
  },
});
