import { useState, type ReactElement } from 'react';
import { CategorySheet } from '../../../components/CategorySheet';
import { useServices } from '../../../components/hooks/useServices';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { formatCount } from '../../../domain/text/format';
import { countScopePoints, type ExportScope } from '../../../services/export/createExportFile';
import { useColors } from '../../../theme/theme';
import type { ExportScopes } from '../hooks/useExportScopes';

interface ScopeSectionProps {
  readonly scopes: ExportScopes;
  readonly selectedKind: ExportScope['kind'];
  readonly onSelectKind: (kind: ExportScope['kind']) => void;
  readonly onSelectCategory: (categoryId: string) => void;
}

export function ScopeSection(props: ScopeSectionProps): ReactElement {
  const { scopes, selectedKind, onSelectKind, onSelectCategory } = props;
  const { scopeByKind, category, query } = scopes;
  const { library } = useServices();
  const colors = useColors();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  function describeScope(scope: ExportScope, detail?: string): string {
    const count = formatCount(countScopePoints(library, scope), 'point');
    return detail === undefined ? count : `${count} · ${detail}`;
  }

  return (
    <Section
      label="Points"
      footnote={
        scopeByKind.result ? undefined : 'To export a search result, search in the list first.'
      }
    >
      <OptionRow
        icon="map-marker-multiple"
        title="All points"
        subtitle={describeScope({ kind: 'all' })}
        isSelected={selectedKind === 'all'}
        onPress={() => onSelectKind('all')}
      />
      {scopeByKind.selection && (
        <OptionRow
          icon="checkbox-multiple-marked"
          iconColor={colors.warning}
          title="Selected points"
          subtitle={describeScope(scopeByKind.selection)}
          isSelected={selectedKind === 'selection'}
          onPress={() => onSelectKind('selection')}
        />
      )}
      {scopeByKind.result && (
        <OptionRow
          icon="magnify"
          iconColor={colors.success}
          title="Search result"
          subtitle={describeScope(scopeByKind.result, query)}
          isSelected={selectedKind === 'result'}
          onPress={() => onSelectKind('result')}
        />
      )}
      <OptionRow
        icon={category?.icon ?? 'shape'}
        iconColor={category?.color ?? colors.violet}
        title="One category"
        subtitle={
          scopeByKind.category
            ? describeScope(scopeByKind.category, category?.name)
            : 'Choose which'
        }
        isSelected={selectedKind === 'category'}
        onPress={() => setIsChoosingCategory(true)}
      />
      {isChoosingCategory && (
        <CategorySheet
          title="Export which category?"
          selectedId={category?.id}
          onSelect={({ id }) => {
            onSelectCategory(id);
            onSelectKind('category');
          }}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </Section>
  );
}
