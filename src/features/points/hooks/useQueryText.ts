import { useStore } from 'zustand';
import { useServices, useSetting } from '../../../components/hooks/useServices';

/** The text in the query bar: the invalid query while there is one, else the active query. */
export function useQueryText(): string {
  const invalidQuery = useStore(useServices().search, (state) => state.error?.query);
  const lastQuery = useSetting('lastQuery');
  return invalidQuery ?? lastQuery ?? '';
}
