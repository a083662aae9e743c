import { UNCATEGORISED, type Category } from './category';
import { LIST_FIELDS, type ListValues, type Point, type PointChanges } from './point';

/** Applies the user's `changes`. An imported point keeps the values they replace in `listValues`. */
export function editPoint(point: Point, changes: PointChanges, updatedAt: number): Point {
  if (point.source === 'manual') return { ...point, ...changes, updatedAt };
  const listPoint = getListPoint(point);
  const editedPoint = { ...point, ...changes, updatedAt };
  const entries = LIST_FIELDS.filter((field) => editedPoint[field] !== listPoint[field]).map(
    (field) => [field, listPoint[field] ?? null],
  );
  editedPoint.listValues =
    entries.length > 0 ? (Object.fromEntries(entries) as ListValues) : undefined;
  return editedPoint;
}

/** The point as its list gave it, without the user's edits. */
export function getListPoint(point: Point): Point {
  if (!point.listValues) return point;
  const entries = Object.entries(point.listValues).map(([field, value]) => [
    field,
    value ?? undefined,
  ]);
  return { ...point, ...(Object.fromEntries(entries) as PointChanges), listValues: undefined };
}

/** The current values of the fields that the user has edited. */
export function getEdits(point: Point): PointChanges {
  const fields = LIST_FIELDS.filter((field) => point.listValues?.[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, point[field]]));
}

/** The category that the point was imported into, or Uncategorised once that one is deleted. */
export function getListCategoryId(point: Point, categories: readonly Category[]): string {
  const categoryId = point.listValues?.categoryId;
  if (categoryId === undefined) return point.categoryId;
  return categories.some(({ id }) => id === categoryId) ? categoryId : UNCATEGORISED.id;
}

/** Translates the category ids of a point from another library. An unmapped id is kept. */
export function remapCategoryIds(point: Point, newIdById: ReadonlyMap<string, string>): Point {
  const remapId = (id: string): string => newIdById.get(id) ?? id;
  const { categoryId, listValues } = point;
  if (listValues?.categoryId !== undefined) {
    const remappedValues = { ...listValues, categoryId: remapId(listValues.categoryId) };
    return { ...point, categoryId: remapId(categoryId), listValues: remappedValues };
  }
  return remapId(categoryId) === categoryId ? point : { ...point, categoryId: remapId(categoryId) };
}
