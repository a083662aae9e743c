import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface MissingRecordStateProps {
  readonly icon: IconName;
  readonly title: string;
}

/** Replaces an editor whose point or category is not in the library. */
export function MissingRecordState({ icon, title }: MissingRecordStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message="It was deleted, or the change that added it was undone."
    >
      <ActionButton label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
