import { useLibrary, useServices } from '../../../components/hooks/useServices';

export function useCategoryPointCount(categoryId: string): number {
  const { library } = useServices();
  return useLibrary(() => library.getCategoryPointCount(categoryId));
}
