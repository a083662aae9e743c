import { useState, type ReactElement } from 'react';
import type { Category } from '../domain/model/category';
import { formatCount } from '../domain/text/format';
import { ActionButton } from './ActionButton';
import { CategoryNameSheet } from './CategoryNameSheet';
import { useLibrary, useServices } from './hooks/useServices';
import { OptionSheet } from './OptionSheet';

interface CategorySheetProps {
  readonly title?: string;
  readonly selectedId?: string;
  readonly onSelect: (category: Category) => void;
  /** Adds a "New category" button, and receives the valid name that the user enters. */
  readonly onCreate?: (name: string) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

export function CategorySheet(props: CategorySheetProps): ReactElement {
  const { title = 'Category', selectedId, onSelect, onCreate, onClose } = props;
  const { library } = useServices();
  const categories = useLibrary((state) => state.categories);
  const [isNaming, setIsNaming] = useState(false);
  if (isNaming && onCreate) return <CategoryNameSheet onSubmit={onCreate} onClose={onClose} />;

  const options = categories.map(({ id, name, icon, color }) => ({
    value: id,
    title: name,
    subtitle: formatCount(library.getCategoryPointCount(id), 'point'),
    icon,
    iconColor: color,
  }));
  return (
    <OptionSheet
      title={title}
      options={options}
      selectedValue={selectedId}
      onSelect={(id) => {
        onSelect(library.getCategory(id));
      }}
      onClose={onClose}
      footer={
        onCreate && (
          <ActionButton
            label="New category"
            icon="plus"
            variant="tonal"
            onPress={() => {
              setIsNaming(true);
            }}
          />
        )
      }
    />
  );
}
