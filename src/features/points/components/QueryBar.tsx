import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { SquareButton } from '../../../components/SquareButton';
import { MIN_TARGET_SIZE, PAGE_PADDING, RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { useQueryText } from '../hooks/useQueryText';
import { QueryErrorPanel } from './QueryErrorPanel';
import { QueryHelpSheet } from './QueryHelpSheet';

export function QueryBar(): ReactElement {
  const colors = useColors();
  const { search } = useServices();
  const text = useQueryText();
  const error = useStore(search, (state) => state.error);
  const [isFocused, setIsFocused] = useState(false);
  const { sheetName, openSheet, closeSheet } = useOpenSheet<'help'>();
  const validBorderColor = isFocused || text !== '' ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor }]}>
      <View style={styles.field}>
        <Icon name="magnify" color={colors.secondaryText} />
        <TextInput
          aria-label="Search points"
          placeholder="Name or filter"
          placeholderTextColor={colors.secondaryText}
          value={text}
          onChangeText={search.setQuery}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.5}
          style={[styles.input, { color: colors.text }]}
        />
        {text !== '' && (
          <SquareButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => search.setQuery('')}
          />
        )}
        {(text === '' || error) && (
          <SquareButton
            icon="help-circle-outline"
            label="Search help"
            variant="plain"
            onPress={() => openSheet('help')}
          />
        )}
      </View>
      {error && <QueryErrorPanel error={error} />}
      {sheetName === 'help' && <QueryHelpSheet onSelect={search.setQuery} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: PAGE_PADDING,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: 16,
  },
});
