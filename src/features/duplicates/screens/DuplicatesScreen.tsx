import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useJob } from '../../../components/hooks/useJob';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { buildDuplicateRemoval } from '../../../domain/duplicates/buildDuplicateRemoval';
import {
  countDuplicates,
  DEFAULT_TOLERANCE_M,
  findDuplicates,
  type DuplicateGroup,
} from '../../../domain/duplicates/findDuplicates';
import type { Point } from '../../../domain/model/point';
import { formatCount } from '../../../domain/text/format';
import { PAGE_PADDING } from '../../../theme/metrics';
import { DuplicateGroupCard } from '../components/DuplicateGroupCard';
import { DuplicatesPlaceholder } from '../components/DuplicatesPlaceholder';
import { DuplicatesSummary } from '../components/DuplicatesSummary';

const NO_POINTS: readonly Point[] = [];

export function DuplicatesScreen(): ReactElement {
  const { library, changes, adapters } = useServices();
  const [toleranceM, setToleranceM] = useState(DEFAULT_TOLERANCE_M);
  const points = useLibrary(({ status }) => (status === 'ready' ? library.getPoints() : NO_POINTS));
  const { result: groups, progress } = useJob(
    useCallback(() => findDuplicates(points, toleranceM), [points, toleranceM]),
  );

  function keepFirstOfEach(foundGroups: readonly DuplicateGroup[]): void {
    // A second tap can arrive before the screen has rendered the result of the first.
    if (library.getPoints() !== points) return;
    changes.commit(buildDuplicateRemoval(foundGroups, adapters.clock.now()), {
      text: `Deleted ${formatCount(countDuplicates(foundGroups), 'duplicate')}`,
    });
  }

  return (
    <StackScreen
      title="Duplicates"
      isScrollable={false}
      headerActions={<UndoRedoButtons />}
      footer={
        groups !== undefined &&
        groups.length > 0 && (
          <ActionButton
            label="Keep first of each"
            icon="broom"
            onPress={() => keepFirstOfEach(groups)}
          />
        )
      }
    >
      <FlashList
        data={groups}
        keyExtractor={({ kept }) => kept.id}
        renderItem={({ item }) => <DuplicateGroupCard group={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <DuplicatesSummary
            groups={groups}
            toleranceM={toleranceM}
            onToleranceChange={setToleranceM}
          />
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <DuplicatesPlaceholder
              progress={groups ? undefined : progress}
              toleranceM={toleranceM}
            />
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingHorizontal: PAGE_PADDING, paddingBottom: 24 },
  placeholder: { paddingTop: 8 },
});
