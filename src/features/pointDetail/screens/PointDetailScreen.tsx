import type { ReactElement } from 'react';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { LoadingPoints } from '../../../components/LoadingPoints';
import { MissingRecordState } from '../../../components/MissingRecordState';
import type { ScreenProps } from '../../../components/routes';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { PointForm } from '../components/PointForm';

export function PointDetailScreen({ route }: ScreenProps<'PointDetail'>): ReactElement {
  const { library } = useServices();
  const isLoading = useIsLibraryLoading();
  const point = useLibrary(() => library.getPoint(route.params.pointId));
  if (point && !isLoading) return <PointForm key={point.id} point={point} />;

  return (
    <StackScreen title="Point" headerActions={<UndoRedoButtons />}>
      {isLoading ? (
        <LoadingPoints />
      ) : (
        <MissingRecordState icon="map-marker-off-outline" title="This point no longer exists" />
      )}
    </StackScreen>
  );
}
