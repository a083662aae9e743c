import type { Category } from '../../domain/model/category';
import { useLibrary, useServices } from './useServices';

/** Follows edits to the category. Returns Uncategorised for an unknown `id`. */
export function useCategory(id: string): Category {
  const { library } = useServices();
  return useLibrary(() => library.getCategory(id));
}
