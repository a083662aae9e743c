import { useLibrary } from './useServices';

export function useIsLibraryLoading(): boolean {
  return useLibrary(({ status }) => status === 'loading');
}
