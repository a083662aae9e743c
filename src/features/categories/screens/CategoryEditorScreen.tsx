import type { ReactElement } from 'react';
import { useCategory } from '../../../components/hooks/useCategory';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { LoadingPoints } from '../../../components/LoadingPoints';
import { MissingRecordState } from '../../../components/MissingRecordState';
import type { ScreenProps } from '../../../components/routes';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { CategorySettings } from '../components/CategorySettings';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactElement {
  const { categoryId } = route.params;
  const isLoading = useIsLibraryLoading();
  const category = useCategory(categoryId);
  if (category.id === categoryId && !isLoading) return <CategorySettings category={category} />;

  return (
    <StackScreen title="Category" headerActions={<UndoRedoButtons />}>
      {isLoading ? (
        <LoadingPoints />
      ) : (
        <MissingRecordState icon="shape-outline" title="This category no longer exists" />
      )}
    </StackScreen>
  );
}
