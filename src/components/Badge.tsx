import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';

export function Badge({
  text,
  tone,
}: {
  readonly text: string;
  readonly tone: Tone;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="label" color={`${tone}Text`} maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 20 },
});
