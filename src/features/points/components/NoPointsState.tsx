import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { DRIVING_TARGET_SIZE, PAGE_PADDING } from '../../../theme/metrics';

export function NoPointsState(): ReactElement {
  const navigation = useNavigation();
  const { driving } = useServices();
  const isMarking = useDrive((state) => state.isMarking);
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <EmptyState
        icon="map-marker-plus-outline"
        title="No points yet — import a file or mark your position."
      >
        <ActionButton
          label="Import a file"
          icon="tray-arrow-down"
          onPress={() => navigation.navigate('Import')}
          style={styles.button}
        />
        <ActionButton
          label="Mark here"
          icon="map-marker-plus"
          variant="tonal"
          isBusy={isMarking}
          onPress={() => driving.markHere()}
          style={styles.button}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_PADDING },
  button: { minHeight: DRIVING_TARGET_SIZE },
});
