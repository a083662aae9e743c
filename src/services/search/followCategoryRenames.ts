import { renameCategories } from '../../domain/query/renameCategories';
import type { Stores } from '../coreServices';

/** Rewrites a stored query when a category is renamed, also by an undo or a redo. */
export function followCategoryRenames(
  { library, settings }: Stores,
  settingKey: 'alertQuery' | 'lastQuery',
): void {
  library.subscribeToChanges((changeSet) => {
    const query = settings.getState()[settingKey];
    if (query === undefined) return;
    // The new state is published after this listener, so `categories` still has the old names.
    const names = library.getState().categories.map(({ id, name }) => ({
      before: name,
      after: changeSet.categories.after.find((category) => category.id === id)?.name ?? name,
    }));
    if (names.every(({ before, after }) => before === after)) return;
    settings.setState({ [settingKey]: renameCategories(query, names) });
  });
}
