import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { CategoryNameSheet } from '../../../components/CategoryNameSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../components/hooks/useServices';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { UNCATEGORISED } from '../../../domain/model/category';
import { formatCount } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';
import { AppearanceSheet } from './AppearanceSheet';
import type { CategorySectionProps } from './CategorySectionProps';

const UNCATEGORISED_FOOTNOTE =
  'Points without a category of their own go here, so it cannot be renamed or deleted.';

interface ManageSectionProps extends CategorySectionProps {
  readonly pointCount: number;
}

/** Rename, colour and icon, export and delete. */
export function ManageSection(props: ManageSectionProps): ReactElement {
  const { category, pointCount, onChange } = props;
  const colors = useColors();
  const navigation = useNavigation();
  const { categoryEditor } = useServices();
  const [overlay, setOverlay] = useState<'name' | 'appearance' | 'delete'>();
  const [isDeleting, setIsDeleting] = useState(false);
  const closeOverlay = (): void => setOverlay(undefined);
  const isPermanent = category.id === UNCATEGORISED.id;

  async function deleteCategory(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await categoryEditor.delete(category);
    setIsDeleting(false);
    // The user may have left while the points of a large category were being moved.
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Section label="Category" footnote={isPermanent ? UNCATEGORISED_FOOTNOTE : undefined}>
        {!isPermanent && (
          <Row
            title="Name"
            value={category.name}
            icon="pencil-outline"
            onPress={() => setOverlay('name')}
          />
        )}
        <Row
          title="Colour and icon"
          icon={category.icon}
          iconColor={category.color}
          onPress={() => setOverlay('appearance')}
        />
        {pointCount > 0 && (
          <Row
            title="Export this category"
            icon="export-variant"
            iconColor={colors.success}
            onPress={() => navigation.navigate('Export', { categoryId: category.id })}
          />
        )}
      </Section>
      {!isPermanent && (
        <ActionButton
          label="Delete category"
          icon="trash-can-outline"
          variant="danger"
          isBusy={isDeleting}
          onPress={() => setOverlay('delete')}
        />
      )}
      {overlay === 'name' && (
        <CategoryNameSheet
          category={category}
          onSubmit={(name) => onChange({ name })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'appearance' && (
        <AppearanceSheet category={category} onChange={onChange} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete “${category.name}”?`}
          message={`${describeDeletion(pointCount)} You can undo this.`}
          confirmLabel="Delete"
          onConfirm={() => void deleteCategory()}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

function describeDeletion(pointCount: number): string {
  if (pointCount === 0) return 'It has no points.';
  return `Its ${formatCount(pointCount, 'point')} will move to ${UNCATEGORISED.name}.`;
}
