import type { ReactElement } from 'react';
import { useAlertQuery } from './hooks/useAlertQuery';
import { useServices } from './hooks/useServices';
import { Notice } from './Notice';

/** Shows that "Alert only these" is in force, and clears it with one tap. */
export function AlertScopeNotice(): ReactElement | null {
  const { alertScope } = useServices();
  const alertQuery = useAlertQuery();
  if (alertQuery === undefined) return null;
  return (
    <Notice
      tone="warning"
      icon="filter-check"
      title="Alerting only these"
      message={alertQuery}
      messageLineLimit={1}
      actions={[{ label: 'Alert all', onPress: alertScope.clear }]}
    />
  );
}
