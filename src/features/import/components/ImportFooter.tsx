import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import { ProgressFooter } from '../../../components/ProgressFooter';
import { canRunPlan } from '../../../domain/import/importPlan';
import { useImportState } from '../hooks/useImportState';
import { getImportButtonLabel } from '../importTexts';

const PROGRESS_LABELS = {
  waiting: 'Loading your points…',
  reading: 'Reading the file…',
  importing: 'Importing…',
} as const;

/** The one pinned action of each step. */
export function ImportFooter(): ReactElement {
  const { importer } = useServices();
  const status = useImportState((state) => state.status);
  const progress = useImportState((state) => state.progress);
  const plan = useImportState((state) => state.preview?.plan);

  if (status === 'done') return <SummaryActions />;
  // A preview that is rebuilt within one slice reports no progress, and keeps its button.
  if (plan && (status === 'ready' || (status === 'reading' && progress === 0))) {
    return (
      <ActionButton
        label={getImportButtonLabel(plan)}
        isDisabled={!canRunPlan(plan)}
        onPress={() => void importer.confirm()}
      />
    );
  }
  if (status === 'waiting' || status === 'reading' || status === 'importing') {
    const label = PROGRESS_LABELS[status];
    return <ProgressFooter label={label} progress={progress} onCancel={importer.cancel} />;
  }
  return (
    <ActionButton
      label={status === 'failed' ? 'Choose another file' : 'Choose a file'}
      icon="folder-open"
      onPress={() => void importer.pickFile()}
    />
  );
}

function SummaryActions(): ReactElement {
  const navigation = useNavigation();
  const { search } = useServices();
  const changeSet = useImportState((state) => state.summary?.changeSet);
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  // A file that launched the app for the first time opens above the first-run pages.
  if (!hasCompletedOnboarding) {
    return <ActionButton label="Continue setup" onPress={() => navigation.goBack()} />;
  }

  function showList(): void {
    // An earlier search could hide every imported point.
    search.setQuery('');
    navigation.navigate('Tabs', { screen: 'List' });
  }

  function showMap(): void {
    const fitPointIds = changeSet?.points.after.map(({ id }) => id);
    navigation.navigate('Tabs', { screen: 'Map', params: { fitPointIds } });
  }

  return (
    <>
      <View style={styles.secondaryActions}>
        <ActionButton
          label="Show list"
          icon="format-list-bulleted"
          variant="tonal"
          onPress={showList}
          style={styles.secondaryAction}
        />
        <ActionButton
          label="Show map"
          icon="map"
          variant="tonal"
          onPress={showMap}
          style={styles.secondaryAction}
        />
      </View>
      <ActionButton
        label="Open radar"
        icon="radar"
        onPress={() => navigation.navigate('Tabs', { screen: 'Radar' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', gap: 8 },
  secondaryAction: { flex: 1 },
});
