import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CategorySheet } from '../../../components/CategorySheet';
import { useServices } from '../../../components/hooks/useServices';
import { PillSelector } from '../../../components/PillSelector';
import { Row } from '../../../components/Row';
import { formatCount } from '../../../domain/text/format';
import type { ImportPreview } from '../../../services/import/importState';
import { useColors } from '../../../theme/theme';
import { useImportState } from '../hooks/useImportState';
import { describeMode } from '../importTexts';

const MODE_OPTIONS = [
  { value: 'append', label: 'Append' },
  { value: 'replace', label: 'Replace' },
] as const;

/** Where the points go, and what happens to those that are there. */
export function TargetRows({ preview }: { readonly preview: ImportPreview }): ReactElement {
  const { importer } = useServices();
  const colors = useColors();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const { plan, result } = preview;
  const mode = useImportState((state) => state.choices.mode ?? plan.mode);
  const category = plan.targetCategory;
  const modeDescription = describeMode(plan);

  // Replace is chosen for one category, and must not carry over to the next.
  const chooseCategory = (categoryName: string): void =>
    importer.updateChoices({ categoryName, mode: undefined });

  return (
    <>
      {category && (
        <Row
          icon={category.icon}
          iconColor={category.color}
          title={plan.categories.after.includes(category) ? 'New category' : 'Category'}
          value={category.name}
          onPress={() => setIsChoosingCategory(true)}
        />
      )}
      {result.library && (
        <Row
          icon="shape"
          iconColor={colors.violet}
          title={formatCount(result.library.categories.length, 'category', 'categories')}
          subtitle="Restored with their alert settings"
        />
      )}
      <PillSelector
        label="Append or replace"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => importer.updateChoices({ mode: value })}
      />
      {modeDescription !== undefined && (
        <AppText
          variant="caption"
          color={plan.counts.removed > 0 ? 'dangerText' : 'secondaryText'}
          style={styles.description}
        >
          {modeDescription}
        </AppText>
      )}
      {isChoosingCategory && (
        <CategorySheet
          title="Import into"
          selectedId={category?.id}
          onSelect={({ name }) => chooseCategory(name)}
          onCreate={chooseCategory}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: 4, marginBottom: 4 },
});
