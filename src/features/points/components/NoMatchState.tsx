import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../components/hooks/useServices';
import { PAGE_PADDING } from '../../../theme/metrics';

export function NoMatchState(): ReactElement {
  const { search } = useServices();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="map-marker-question-outline"
        title="No points match"
        message="Check the spelling, or remove a condition."
      >
        <ActionButton label="Show all points" variant="tonal" onPress={() => search.setQuery('')} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: PAGE_PADDING, paddingTop: 24 },
});
