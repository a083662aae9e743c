import { useSetting } from './useServices';

/** The query of "Alert only these"; undefined while all points alert. */
export function useAlertQuery(): string | undefined {
  const alertQuery = useSetting('alertQuery') ?? '';
  return useSetting('alertScope') === 'query' ? alertQuery : undefined;
}
