import type { Category, CategoryChanges } from '../../../domain/model/category';

/** The props of each part of the category editor. */
export interface CategorySectionProps {
  readonly category: Category;
  readonly onChange: (changes: CategoryChanges) => void;
}
