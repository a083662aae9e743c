import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CategorySheet } from '../../../components/CategorySheet';
import { useCategory } from '../../../components/hooks/useCategory';
import { useServices } from '../../../components/hooks/useServices';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import type { PointFormValues } from '../../../domain/forms/pointForm';
import { useColors } from '../../../theme/theme';
import { FormTextField } from './FormTextField';

/** The name, the category and the enabled switch. */
export function GeneralSection(): ReactElement {
  const colors = useColors();
  const { categoryEditor } = useServices();
  const categoryId = useController<PointFormValues, 'categoryId'>({ name: 'categoryId' }).field;
  const enabled = useController<PointFormValues, 'enabled'>({ name: 'enabled' }).field;
  const category = useCategory(categoryId.value);
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  function createCategory(name: string): void {
    const newCategory = categoryEditor.create(name);
    if (newCategory) categoryId.onChange(newCategory.id);
  }

  return (
    <Section>
      <FormTextField name="name" label="Name" returnKeyType="done" />
      <Row
        title="Category"
        value={category.name}
        icon={category.icon}
        iconColor={category.color}
        onPress={() => {
          Keyboard.dismiss();
          setIsChoosingCategory(true);
        }}
      />
      <SwitchRow
        title="Alert for this point"
        subtitle={category.enabled ? undefined : 'Alerts are off for its whole category'}
        icon={enabled.value ? 'bell-ring-outline' : 'bell-off-outline'}
        iconColor={colors.success}
        isOn={enabled.value}
        onChange={enabled.onChange}
      />
      {isChoosingCategory && (
        <CategorySheet
          selectedId={category.id}
          onSelect={({ id }) => categoryId.onChange(id)}
          onCreate={createCategory}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </Section>
  );
}
