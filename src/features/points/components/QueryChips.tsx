import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CategorySheet } from '../../../components/CategorySheet';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import {
  formatBoundsClause,
  formatCategoryClause,
  joinClause,
} from '../../../domain/query/clauses';
import { PAGE_PADDING } from '../../../theme/metrics';
import { RegionSheet } from '../../regions/components/RegionSheet';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { useQueryText } from '../hooks/useQueryText';
import { DUPLICATES_CLAUSE, getNearMeClause } from '../queryExamples';
import { Chip } from './Chip';

/** Each chip adds a clause to the query, so that nobody has to know the syntax. */
export function QueryChips(): ReactElement {
  const { library, search } = useServices();
  const units = useSetting('units');
  const text = useQueryText();
  const { sheetName, openSheet, closeSheet } = useOpenSheet<'region' | 'category'>();
  const addClause = (clause: string): void => search.setQuery(joinClause(text, clause));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip icon="earth" label="Region" onPress={() => openSheet('region')} />
        <Chip
          icon="crosshairs-gps"
          label="Near me"
          onPress={() => addClause(getNearMeClause(units))}
        />
        <Chip icon="shape" label="Category" onPress={() => openSheet('category')} />
        <Chip
          icon="content-duplicate"
          label="Duplicates"
          onPress={() => addClause(DUPLICATES_CLAUSE)}
        />
      </ScrollView>
      {sheetName === 'region' && (
        <RegionSheet
          points={library.getPoints()}
          onSelect={(region) => addClause(formatBoundsClause(region))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'category' && (
        <CategorySheet
          title="Filter by category"
          onSelect={({ name }) => addClause(formatCategoryClause(name))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingBottom: 4 },
});
