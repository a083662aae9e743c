import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary } from '../../../components/hooks/useServices';
import { LoadingPoints } from '../../../components/LoadingPoints';
import type { ScreenProps } from '../../../components/routes';
import { StackScreen } from '../../../components/StackScreen';
import { ExportForm } from '../components/ExportForm';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const navigation = useNavigation();
  const isLoading = useIsLibraryLoading();
  const isEmpty = useLibrary((state) => state.pointCount === 0);

  if (isLoading) {
    return (
      <StackScreen title="Export">
        <LoadingPoints />
      </StackScreen>
    );
  }
  if (isEmpty) {
    return (
      <StackScreen title="Export">
        <EmptyState
          icon="export-variant"
          title="Nothing to export yet"
          message="Import a file or tap Mark here, then save or share your points from here."
        >
          <ActionButton
            label="Import a file"
            icon="tray-arrow-down"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </StackScreen>
    );
  }
  return <ExportForm preset={route.params ?? {}} />;
}
