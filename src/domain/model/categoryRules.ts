import {
  CATEGORY_COLORS,
  MAX_CATEGORY_NAME_LENGTH,
  UNCATEGORISED,
  type Category,
} from './category';

export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const lowerCaseName = name.trim().toLowerCase();
  return categories.find((category) => category.name.toLowerCase() === lowerCaseName);
}

/** Returns the message to show beside the name field, or undefined when `name` is valid. */
export function validateCategoryName(
  name: string,
  otherCategories: readonly Category[],
): string | undefined {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'Enter a name.';
  if (trimmedName.length > MAX_CATEGORY_NAME_LENGTH) {
    return `Use at most ${MAX_CATEGORY_NAME_LENGTH} characters.`;
  }
  const existing = findCategoryByName(otherCategories, trimmedName);
  return existing && `You already have a category called “${existing.name}”.`;
}

/** Returns the first palette colour that no category uses, and cycles once all are used. */
export function selectCategoryColor(categories: readonly Category[]): string {
  const usedColors = new Set(categories.map((category) => category.color));
  const color =
    CATEGORY_COLORS.find(({ hex }) => !usedColors.has(hex)) ??
    CATEGORY_COLORS[categories.length % CATEGORY_COLORS.length];
  return color?.hex ?? UNCATEGORISED.color;
}

/** Sorts by name, with Uncategorised last. */
export function sortCategories(categories: Iterable<Category>): Category[] {
  return Array.from(categories).sort((first, second) => {
    if (first.id === UNCATEGORISED.id) return 1;
    if (second.id === UNCATEGORISED.id) return -1;
    return first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1;
  });
}
