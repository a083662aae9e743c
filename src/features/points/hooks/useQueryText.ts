import { useStore } from 'zustand';
import { useServices, useSetting } from '../../../components/hooks/useServices';

/** The text in the query bar: the faulty query while there is one, else the query in force. */
export function useQueryText(): string {
  const faultyQuery = useStore(useServices().search, (state) => state.error?.query);
  const lastQuery = useSetting('lastQuery');
  return faultyQuery ?? lastQuery ?? '';
}
