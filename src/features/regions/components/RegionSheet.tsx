import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useClosingAction } from '../../../components/hooks/useClosingAction';
import { useIsOnline } from '../../../components/hooks/useIsOnline';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { TextField } from '../../../components/TextField';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Region } from '../../../domain/regions/region';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useRegionSearch, type RegionMatch } from '../hooks/useRegionSearch';
import { RegionRow } from './RegionRow';

interface RegionSheetProps {
  /** Each result shows how many of these it holds. A new array restarts the count. */
  readonly points: readonly Coordinates[];
  readonly onSelect: (region: Region) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
}

export function RegionSheet({ points, onSelect, onClose }: RegionSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const closeAndRun = useClosingAction(onClose);
  const listRef = useRef<FlashListRef<RegionMatch>>(null);
  const [text, setText] = useState('');
  const matches = useRegionSearch(text, points);

  function handleTextChange(newText: string): void {
    setText(newText);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectRegion(region: Region): void {
    closeAndRun(() => onSelect(region));
  }

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title="Needs connection"
          message="You are offline. You can still choose from the regions built into Roadcue."
        />
      )}
      {matches !== undefined && matches.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          Regions are rectangles, so they overlap at borders.
        </AppText>
      )}
    </View>
  );
  const placeholder = matches ? (
    <EmptyState
      icon="map-search-outline"
      title="No region found"
      message="Check the spelling, or try the name of the country, state or province."
    />
  ) : (
    <SkeletonRows label="Loading regions" />
  );

  return (
    <Sheet title="Choose a region" isScrollable={false} onClose={onClose}>
      <View style={styles.padded}>
        <TextField
          label="Country or region"
          placeholder="France, Bavaria…"
          value={text}
          onChangeText={handleTextChange}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        renderItem={({ item }) => <RegionRow {...item} onPress={() => selectRegion(item.region)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.padded}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_PADDING },
  header: { gap: 10, paddingBottom: 6 },
});
