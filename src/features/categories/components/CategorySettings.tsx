import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../components/hooks/useServices';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { SwitchRow } from '../../../components/SwitchRow';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import type { Category } from '../../../domain/model/category';
import { formatCount } from '../../../domain/text/format';
import { useAlertPreview } from '../hooks/useAlertPreview';
import { useCategoryPointCount } from '../hooks/useCategoryPointCount';
import { useCategoryUpdate } from '../hooks/useCategoryUpdate';
import { ManageSection } from './ManageSection';
import { SoundSection, type SoundChanges } from './SoundSection';
import { TriggerSection } from './TriggerSection';

/** Every setting of one category. Each change is committed at once, as one undo entry. */
export function CategorySettings({ category }: { readonly category: Category }): ReactElement {
  const { snackbar } = useServices();
  const updateCategory = useCategoryUpdate(category.id);
  const pointCount = useCategoryPointCount(category.id);
  const previewAlert = useAlertPreview();

  function previewCategory(): void {
    previewAlert(category);
    if (category.mute)
      snackbar.show({ text: 'This category is muted, so you will not hear this on the road.' });
  }

  function previewSound(changes: SoundChanges): void {
    previewAlert({ ...category, ...changes, speak: false, vibrate: false });
  }

  return (
    <StackScreen
      title={category.name}
      headerActions={<UndoRedoButtons />}
      footer={
        <ActionButton label="Preview" icon="play" variant="tonal" onPress={previewCategory} />
      }
    >
      <Section>
        <SwitchRow
          title="Alerts on"
          subtitle={formatCount(pointCount, 'point')}
          icon={category.icon}
          iconColor={category.color}
          isOn={category.enabled}
          onChange={(enabled) => updateCategory({ enabled })}
        />
      </Section>
      <TriggerSection category={category} onChange={updateCategory} />
      <SoundSection category={category} onChange={updateCategory} onPreviewSound={previewSound} />
      <ManageSection category={category} pointCount={pointCount} onChange={updateCategory} />
    </StackScreen>
  );
}
