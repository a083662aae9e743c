import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

interface ChipProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

/** A small pill inside a full-size touch target. */
export function Chip({ icon, label, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <Icon name={icon} size={18} color={colors.accentText} />
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 12,
  },
  label: { fontWeight: '600' },
});
