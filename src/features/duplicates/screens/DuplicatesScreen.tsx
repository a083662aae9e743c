import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { DEFAULT_TOLERANCE_M } from '../../../domain/duplicates/findDuplicates';
import { PAGE_PADDING } from '../../../theme/metrics';
import { DuplicateGroupCard } from '../components/DuplicateGroupCard';
import { DuplicatesPlaceholder } from '../components/DuplicatesPlaceholder';
import { DuplicatesSummary } from '../components/DuplicatesSummary';
import { useDuplicateSearch } from '../hooks/useDuplicateSearch';

export function DuplicatesScreen(): ReactElement {
  const [toleranceM, setToleranceM] = useState(DEFAULT_TOLERANCE_M);
  const { groups, progress, canRemove, keepFirstOfEach } = useDuplicateSearch(toleranceM);

  return (
    <StackScreen
      title="Duplicates"
      isScrollable={false}
      headerActions={<UndoRedoButtons />}
      footer={
        groups.length > 0 && (
          <ActionButton
            label="Keep first of each"
            icon="broom"
            isDisabled={!canRemove}
            onPress={keepFirstOfEach}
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
        ListEmptyComponent={<DuplicatesPlaceholder progress={progress} toleranceM={toleranceM} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingHorizontal: PAGE_PADDING, paddingBottom: 40 },
});
