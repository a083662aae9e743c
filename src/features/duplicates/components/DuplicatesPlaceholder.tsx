import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary, useSetting } from '../../../components/hooks/useServices';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { TOLERANCE_RANGE_M } from '../../../domain/duplicates/findDuplicates';
import { formatCount } from '../../../domain/text/format';
import { formatDistance } from '../../../domain/text/units';

interface DuplicatesPlaceholderProps {
  /** The progress of the search, 0 to 1; undefined once it has finished. */
  readonly progress?: number;
  readonly toleranceM: number;
}

/** Replaces the groups while there are none to show. */
export function DuplicatesPlaceholder(props: DuplicatesPlaceholderProps): ReactElement {
  const { progress, toleranceM } = props;
  const navigation = useNavigation();
  const units = useSetting('units');
  const isLoading = useIsLibraryLoading();
  const pointCount = useLibrary((state) => state.pointCount);
  const pointsText = formatCount(pointCount, 'point');

  if (isLoading || progress !== undefined) {
    return (
      <View style={styles.waiting}>
        <AppText variant="rowTitle">
          {isLoading ? 'Loading your points…' : `Comparing ${pointsText}…`}
        </AppText>
        {!isLoading && <ProgressTrack label="Search progress" progress={progress ?? 0} />}
        <SkeletonRows label="Waiting for duplicates" rowCount={4} />
      </View>
    );
  }

  if (pointCount === 0) {
    return (
      <EmptyState
        icon="content-duplicate"
        title="No points to compare"
        message="Import your lists, then come back to remove the points that they share."
      >
        <ActionButton
          label="Import a file"
          icon="tray-arrow-down"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    );
  }

  const closeness =
    toleranceM === 0 ? 'at the same position' : `within ${formatDistance(toleranceM, units)}`;
  const advice = toleranceM < TOLERANCE_RANGE_M.max ? ' Raise the tolerance to look wider.' : '';
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title="No duplicates found"
      message={`Checked ${pointsText}: none has another ${closeness}.${advice}`}
    >
      <ActionButton label="Done" variant="tonal" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  waiting: { gap: 12 },
});
