import { useServices } from '../../../components/hooks/useServices';
import type { CategoryChanges } from '../../../domain/model/category';

/** Returns a function that commits changes to the category. Equal values add no undo entry. */
export function useCategoryUpdate(categoryId: string): (changes: CategoryChanges) => void {
  const { library, categoryEditor } = useServices();
  return (changes) => {
    // Read at the time of the call, because two taps can arrive between two renders.
    const category = library.getCategory(categoryId);
    const keys = Object.keys(changes) as (keyof CategoryChanges)[];
    const isChanged = keys.some((key) => changes[key] !== category[key]);
    if (category.id === categoryId && isChanged) categoryEditor.update(category, changes);
  };
}
