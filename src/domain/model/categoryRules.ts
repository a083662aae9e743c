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

export interface CategoryMatch {
  /** The incoming categories whose names the library lacks. */
  readonly newCategories: readonly Category[];
  /** The id in the library of each incoming category, existing or new. */
  readonly newIdById: ReadonlyMap<string, string>;
}

/** Matches the categories of another library to `existingCategories` by name. */
export function matchCategories(
  incomingCategories: readonly Category[],
  existingCategories: readonly Category[],
  createId: () => string,
): CategoryMatch {
  const newCategories: Category[] = [];
  const newIdById = new Map<string, string>();
  for (const incoming of incomingCategories) {
    let category = findCategoryByName(existingCategories, incoming.name);
    if (!category) {
      // The id is taken when the category was renamed in one of the two libraries.
      const isIdTaken = existingCategories.some(({ id }) => id === incoming.id);
      category = isIdTaken ? { ...incoming, id: createId() } : incoming;
      newCategories.push(category);
    }
    newIdById.set(incoming.id, category.id);
  }
  return { newCategories, newIdById };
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
