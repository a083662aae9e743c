import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useLibrary } from '../../../components/hooks/useServices';
import type { ScreenProps } from '../../../components/routes';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackScreen } from '../../../components/StackScreen';
import { ExportForm } from '../components/ExportForm';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const navigation = useNavigation();
  const isLoading = useLibrary((state) => state.status === 'loading');
  const isEmpty = useLibrary((state) => state.pointCount === 0);

  if (isLoading) {
    return (
      <StackScreen title="Export">
        <AppText color="secondaryText">Loading your points…</AppText>
        <SkeletonRows label="Loading your points" />
      </StackScreen>
    );
  }
  if (isEmpty) {
    return (
      <StackScreen title="Export">
        <EmptyState
          icon="export-variant"
          title="Nothing to export yet"
          message="Import a file or mark your position, then save or share your points from here."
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
