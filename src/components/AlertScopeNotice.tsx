import type { ReactElement } from 'react';
import { useServices, useSetting } from './hooks/useServices';
import { Notice } from './Notice';

/** A query can be 2,000 characters long, which would fill the screen. */
const MAX_QUERY_PREVIEW_LENGTH = 80;

/** Shows that "Alert only these" is in force, and clears it with one tap. */
export function AlertScopeNotice(): ReactElement | null {
  const { alertScope } = useServices();
  const isRestricted = useSetting('alertScope') === 'query';
  const alertQuery = useSetting('alertQuery') ?? '';
  if (!isRestricted) return null;
  const ellipsis = alertQuery.length > MAX_QUERY_PREVIEW_LENGTH ? '…' : '';
  return (
    <Notice
      tone="warning"
      icon="filter-check"
      title="Alerting only these"
      message={alertQuery.slice(0, MAX_QUERY_PREVIEW_LENGTH) + ellipsis}
      actions={[{ label: 'Alert all', onPress: alertScope.clear }]}
    />
  );
}
