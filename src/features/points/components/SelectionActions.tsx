import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { CategorySheet } from '../../../components/CategorySheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../components/hooks/useServices';
import type { Category } from '../../../domain/model/category';
import { formatCount } from '../../../domain/text/format';
import { useOpenSheet } from '../hooks/useOpenSheet';
import type { Selection } from '../hooks/useSelection';
import { ActionBar, type BarAction } from './ActionBar';

interface SelectionActionsProps {
  readonly selection: Selection;
  /** True when the list shows the result of a search. */
  readonly isFiltered: boolean;
  readonly isDisabled: boolean;
}

export function SelectionActions(props: SelectionActionsProps): ReactElement {
  const { selection, isFiltered, isDisabled } = props;
  const { points, isAllSelected, stop } = selection;
  const navigation = useNavigation();
  const { adapters, categoryEditor, pointEditor } = useServices();
  const { sheetName, openSheet, closeSheet } = useOpenSheet<'category' | 'delete'>();
  const [busyText, setBusyText] = useState<string>();
  const isEditingRef = useRef(false);
  const countText = formatCount(points.length, 'point');
  const isWholeResult = isAllSelected && isFiltered;

  async function runEdit(text: string, edit: () => boolean | Promise<boolean>): Promise<void> {
    if (isEditingRef.current) return;
    isEditingRef.current = true;
    setBusyText(text);
    // A commit of many points blocks, so the spinner is drawn first.
    await adapters.clock.yieldToEventLoop();
    if (await edit()) stop();
    setBusyText(undefined);
    isEditingRef.current = false;
  }

  function moveToCategory(category: Category | undefined): void {
    if (!category) return;
    void runEdit(`Moving ${countText}…`, () => pointEditor.setCategory(points, category));
  }

  function showOnMap(): void {
    const params = isWholeResult
      ? { fit: 'result' as const }
      : { fitPointIds: points.map(({ id }) => id) };
    navigation.navigate('Tabs', { screen: 'Map', params });
  }

  function openExport(): void {
    if (isWholeResult) navigation.navigate('Export', { scope: 'result' });
    else if (isAllSelected) navigation.navigate('Export');
    else navigation.navigate('Export', { pointIds: points.map(({ id }) => id) });
  }

  const actions: BarAction[] = [
    { icon: 'map', title: 'Map', label: 'Show on map', onPress: showOnMap },
    { icon: 'export-variant', title: 'Export', onPress: openExport },
    { icon: 'shape', title: 'Set category', onPress: () => openSheet('category') },
    { icon: 'trash-can-outline', title: 'Delete', onPress: () => openSheet('delete') },
  ];
  return (
    <>
      <ActionBar
        actions={actions}
        isDisabled={isDisabled || points.length === 0}
        busyText={busyText}
      />
      {sheetName === 'category' && (
        <CategorySheet
          title={`Move ${countText} to`}
          onSelect={moveToCategory}
          onCreate={(name) => moveToCategory(categoryEditor.create(name))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmDialog
          title={`Delete ${countText}?`}
          message="You can undo this."
          confirmLabel={`Delete ${countText}`}
          onConfirm={() => void runEdit(`Deleting ${countText}…`, () => pointEditor.delete(points))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
