import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAlertQuery } from '../../../components/hooks/useAlertQuery';
import { useServices } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

/** Shows that "Alert only these" is in force, also during an alert, and clears it with one tap. */
export function AlertAllButton({ size }: { readonly size: number }): ReactElement | null {
  const colors = useColors();
  const { alertScope } = useServices();
  if (useAlertQuery() === undefined) return null;
  return (
    <Touchable
      label="Alert all"
      accessibilityHint="Only the points of a search alert now"
      onPress={alertScope.clear}
      style={[styles.button, { width: size, height: size, backgroundColor: colors.warningTint }]}
    >
      <Icon name="filter-remove" size={20} color={colors.warningText} />
      <AppText variant="caption" color="warningText" allowFontScaling={false} style={styles.label}>
        Alert all
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.control, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
});
