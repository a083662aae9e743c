import { useState, type ReactElement } from 'react';
import type { Category } from '../domain/model/category';
import { validateCategoryName } from '../domain/model/categoryRules';
import { ActionButton } from './ActionButton';
import { useClosingAction } from './hooks/useClosingAction';
import { useLibrary } from './hooks/useServices';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface CategoryNameSheetProps {
  /** The category to rename; absent when a new one is named. */
  readonly category?: Category;
  readonly initialName?: string;
  /** Receives a valid, trimmed name. */
  readonly onSubmit: (name: string) => void;
  /** Also called after a submission. */
  readonly onClose: () => void;
}

export function CategoryNameSheet(props: CategoryNameSheetProps): ReactElement {
  const { category, initialName, onSubmit, onClose } = props;
  const closeAndRun = useClosingAction(onClose);
  const categories = useLibrary((state) => state.categories);
  const [name, setName] = useState(category?.name ?? initialName ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateCategoryName(
    name,
    categories.filter(({ id }) => id !== category?.id),
  );

  function submitName(): void {
    setHasSubmitted(true);
    if (error === undefined) closeAndRun(() => onSubmit(name.trim()));
  }

  return (
    <Sheet
      title={category ? 'Rename category' : 'New category'}
      onClose={onClose}
      footer={<ActionButton label={category ? 'Rename' : 'Create'} onPress={submitName} />}
    >
      <TextField
        label="Category name"
        value={name}
        error={hasSubmitted ? error : undefined}
        onChangeText={setName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        autoFocus
      />
    </Sheet>
  );
}
