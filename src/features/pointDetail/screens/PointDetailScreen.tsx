import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import type { ScreenProps } from '../../../components/routes';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { PointForm } from '../components/PointForm';

export function PointDetailScreen({ route }: ScreenProps<'PointDetail'>): ReactElement {
  const navigation = useNavigation();
  const { library } = useServices();
  const isLoading = useLibrary(({ status }) => status === 'loading');
  const point = useLibrary(() => library.getPoint(route.params.pointId));
  if (point && !isLoading) return <PointForm key={point.id} point={point} />;

  return (
    <StackScreen title="Point" headerActions={<UndoRedoButtons />}>
      {isLoading ? (
        <SkeletonRows label="Loading your points" />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title="This point no longer exists"
          message="It was deleted, or the change that added it was undone."
        >
          <ActionButton label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
