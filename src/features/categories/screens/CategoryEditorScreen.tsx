import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { useCategory } from '../../../components/hooks/useCategory';
import { useLibrary } from '../../../components/hooks/useServices';
import type { ScreenProps } from '../../../components/routes';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { CategorySettings } from '../components/CategorySettings';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactElement {
  const { categoryId } = route.params;
  const navigation = useNavigation();
  const isLoading = useLibrary(({ status }) => status === 'loading');
  const category = useCategory(categoryId);
  if (category.id === categoryId && !isLoading) return <CategorySettings category={category} />;

  return (
    <StackScreen title="Category" headerActions={<UndoRedoButtons />}>
      {isLoading ? (
        <SkeletonRows label="Loading your points" />
      ) : (
        <EmptyState
          icon="shape-outline"
          title="This category no longer exists"
          message="It was deleted, or the change that added it was undone."
        >
          <ActionButton label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
