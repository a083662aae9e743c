import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { formatCount } from '../../../domain/text/format';

/** Asks before it deletes every point outside the search result, as when keeping one country. */
export function KeepResultDialog({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement | null {
  const { library, pointEditor, search } = useServices();
  const pointCount = useLibrary((state) => state.pointCount);
  // While a search runs, its previous result would delete the wrong points.
  const keptPoints = useStore(search, ({ result, isSearching }) =>
    isSearching ? undefined : result?.points,
  );
  if (!keptPoints) return null;

  function deleteOtherPoints(): void {
    const keptSet = new Set(keptPoints);
    const otherPoints = library.getPoints().filter((point) => !keptSet.has(point));
    if (pointEditor.delete(otherPoints)) search.setQuery('');
  }

  return (
    <ConfirmDialog
      title={`Keep only ${formatCount(keptPoints.length, 'point')}?`}
      message="Every point that does not match the search is deleted. You can undo this."
      confirmLabel={`Delete ${formatCount(pointCount - keptPoints.length, 'other point')}`}
      onConfirm={deleteOtherPoints}
      onClose={onClose}
    />
  );
}
