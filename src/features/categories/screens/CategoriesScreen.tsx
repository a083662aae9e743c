import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { CategoryNameSheet } from '../../../components/CategoryNameSheet';
import { EmptyState } from '../../../components/EmptyState';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { LoadingPoints } from '../../../components/LoadingPoints';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import { foldText } from '../../../domain/text/foldText';
import { formatCount } from '../../../domain/text/format';
import { PAGE_PADDING } from '../../../theme/metrics';
import { CategoryCard } from '../components/CategoryCard';

/** Fewer categories fit on about one screen. */
const MIN_SEARCHABLE_COUNT = 10;

export function CategoriesScreen(): ReactElement {
  const navigation = useNavigation();
  const { categoryEditor } = useServices();
  const isLoading = useIsLibraryLoading();
  const categories = useLibrary((state) => state.categories);
  const pointCount = useLibrary((state) => state.pointCount);
  const [searchText, setSearchText] = useState('');
  const [isNaming, setIsNaming] = useState(false);

  if (isLoading) {
    return (
      <StackScreen title="Categories">
        <LoadingPoints />
      </StackScreen>
    );
  }

  const isSearchable = categories.length >= MIN_SEARCHABLE_COUNT || searchText !== '';
  const query = foldText(searchText.trim());
  const matches = categories.filter(({ name }) => foldText(name).includes(query));

  function createCategory(name: string): void {
    const category = categoryEditor.create(name);
    if (!category) return;
    setSearchText('');
    navigation.navigate('CategoryEditor', { categoryId: category.id });
  }

  return (
    <StackScreen
      title="Categories"
      isScrollable={false}
      headerActions={<UndoRedoButtons />}
      footer={<ActionButton label="New category" icon="plus" onPress={() => setIsNaming(true)} />}
    >
      {isSearchable && (
        <View style={styles.search}>
          <TextField
            label="Find a category"
            placeholder="Type part of its name"
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CategoryCard category={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText variant="label" color="secondaryText" style={styles.summary}>
            {formatCount(categories.length, 'category', 'categories')} ·{' '}
            {formatCount(pointCount, 'point')}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No category found"
            message="Check the spelling, or create a new category."
          />
        }
        ListFooterComponent={
          categories.length === 1 ? (
            <EmptyState
              icon="shape-outline"
              title="Give each kind its own alert"
              message="Create a category for speed cameras, red lights or anything else, with its own distance and sound."
            />
          ) : null
        }
      />
      {isNaming && (
        <CategoryNameSheet
          initialName={matches.length === 0 ? searchText : undefined}
          onSubmit={createCategory}
          onClose={() => setIsNaming(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_PADDING },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: 24 },
  summary: { marginHorizontal: 4, marginVertical: 8 },
});
