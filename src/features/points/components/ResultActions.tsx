import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAlertQuery } from '../../../components/hooks/useAlertQuery';
import { useServices } from '../../../components/hooks/useServices';
import { ActionBar, type BarAction } from './ActionBar';

interface ResultActionsProps {
  readonly query: string;
  readonly isDisabled: boolean;
}

/** The actions on the whole result of a search. */
export function ResultActions({ query, isDisabled }: ResultActionsProps): ReactElement {
  const navigation = useNavigation();
  const { alertScope } = useServices();
  const isAlertQuery = useAlertQuery() === query;

  const actions: BarAction[] = [
    {
      icon: 'map',
      title: 'Map',
      label: 'Show on map',
      onPress: () => navigation.navigate('Tabs', { screen: 'Map', params: { fit: 'result' } }),
    },
    {
      icon: 'export-variant',
      title: 'Export',
      onPress: () => navigation.navigate('Export', { scope: 'result' }),
    },
    {
      icon: isAlertQuery ? 'check-circle' : 'bell-check',
      title: isAlertQuery ? 'Alerting these' : 'Alert only these',
      // Not a toggle, so that a double tap cannot undo itself. The notice clears the restriction.
      onPress: () => {
        if (!isAlertQuery) alertScope.restrictToQuery(query);
      },
    },
  ];
  return <ActionBar actions={actions} isDisabled={isDisabled} />;
}
