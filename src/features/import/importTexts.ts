import {
  findFormatByExtension,
  getFormatLabel,
  type FileFormat,
} from '../../domain/formats/fileFormats';
import {
  canRunPlan,
  countImportedPoints,
  type ImportCounts,
  type ImportPlan,
} from '../../domain/import/importPlan';
import type { Tier } from '../../domain/model/tier';
import { formatCount, formatInteger } from '../../domain/text/format';
import type { ImportPreview } from '../../services/import/importState';

/** The extension, such as "CSV", when it agrees with the format that was read. */
export function describeFormat(fileName: string, format: FileFormat): string {
  return format !== 'native' && findFormatByExtension(fileName) === format
    ? fileName.slice(fileName.lastIndexOf('.') + 1).toUpperCase()
    : getFormatLabel(format);
}

export function describeCountries(countryNames: readonly string[]): string {
  const leadingNames = countryNames.slice(0, -1).join(', ');
  const [lastName] = countryNames.slice(-1);
  if (lastName === undefined) return 'Not in one country';
  return `Mostly in ${leadingNames === '' ? lastName : `${leadingNames} and ${lastName}`}`;
}

export function getImportButtonLabel(plan: ImportPlan): string {
  if (!canRunPlan(plan)) {
    if (plan.counts.overLimit > 0) return 'No room for more points';
    return plan.counts.unchanged > 0 ? 'Nothing new to import' : 'No points to import';
  }
  const pointCount = countImportedPoints(plan);
  return pointCount > 0
    ? `Import ${formatCount(pointCount, 'point')}`
    : `Import ${formatCount(plan.categories.after.length, 'category', 'categories')}`;
}

/** "12 added · 3 removed · 3,252 unchanged". */
export function describeCounts({ added, updated, removed, unchanged }: ImportCounts): string {
  return [
    `${formatInteger(added)} added`,
    ...(updated > 0 ? [`${formatInteger(updated)} updated`] : []),
    `${formatInteger(removed)} removed`,
    `${formatInteger(unchanged)} unchanged`,
  ].join(' · ');
}

/** What the chosen mode does to the existing points; undefined when it touches none. */
export function describeMode(plan: ImportPlan): string | undefined {
  const { mode, counts, targetCategory, categories } = plan;
  if (mode === 'append') {
    if (counts.unchanged === 0) return undefined;
    return `Skips ${formatCount(counts.unchanged, 'point')} that you already have.`;
  }
  if (counts.removed === 0 && targetCategory && categories.after.includes(targetCategory)) {
    return 'The category is new, so there is nothing to replace.';
  }
  const removal = `${counts.removed === 0 ? 'No points' : formatCount(counts.removed, 'point')} will be removed`;
  if (!targetCategory) {
    return `Replaces all your points and categories with the file’s. ${removal}.`;
  }
  const editedCount = plan.deletedPoints.filter(({ listValues }) => listValues).length;
  const editedPart =
    editedCount > 0 ? `, including ${formatInteger(editedCount)} that you edited or moved` : '';
  return `${removal} from ${targetCategory.name}${editedPart}. Your own points stay, and the others keep your edits.`;
}

export function describeLimit(
  { plan, pointLimit, hasOrigin }: ImportPreview,
  tier: Tier,
): { title: string; message: string } {
  const keptCount = countImportedPoints(plan);
  const productName = tier === 'free' ? 'The free version' : 'Roadcue';
  const limit = `${productName} holds ${formatCount(pointLimit, 'point')}.`;
  if (keptCount === 0) {
    return {
      title: `No room for ${formatCount(plan.counts.overLimit, 'more point')}`,
      message: `${limit} Delete some, or replace a category.`,
    };
  }
  const totalCount = keptCount + plan.counts.overLimit;
  return {
    title: `Room for ${formatInteger(keptCount)} of ${formatInteger(totalCount)} points`,
    message: `${limit} ${hasOrigin ? 'Those nearest to you' : 'The first in the file'} are kept.`,
  };
}
