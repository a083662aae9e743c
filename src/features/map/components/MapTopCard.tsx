import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FloatingCard } from '../../../components/FloatingCard';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { SquareButton } from '../../../components/SquareButton';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/text/format';
import { RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import type { MapSession } from '../session/mapSession';
import { MAX_MAP_FONT_SCALE } from './mapMetrics';

const ADD_HINT = 'Hold the map to add a point';

/** "Show filtered" while there is a search result, and otherwise what the library holds. */
export function MapTopCard({ session }: { readonly session: MapSession }): ReactElement {
  const result = useStore(useServices().search, (state) => state.result);
  const isLoading = useIsLibraryLoading();
  const isFiltered = useStore(session, (state) => state.isFiltered);
  if (!result || isLoading) return <LibrarySummary isLoading={isLoading} />;

  const summary = `${formatCount(result.points.length, 'point')} · ${result.query}`;
  return (
    <FloatingCard style={styles.card}>
      <Touchable
        role="switch"
        label="Show filtered"
        accessibilityHint={summary}
        aria-checked={isFiltered}
        onPress={() => session.setFiltered(!isFiltered)}
        style={[styles.row, styles.wideRow]}
      >
        <Titles title="Show filtered" subtitle={summary} />
        <SwitchIndicator isOn={isFiltered} />
      </Touchable>
    </FloatingCard>
  );
}

function LibrarySummary({ isLoading }: { readonly isLoading: boolean }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const pointCount = useLibrary((state) => state.pointCount);
  if (isLoading) {
    return (
      <FloatingCard style={[styles.card, styles.row, styles.wideRow]}>
        <Titles title="Loading your points…" subtitle="You can edit them in a moment" />
        <ActivityIndicator color={colors.accent} aria-hidden />
      </FloatingCard>
    );
  }
  if (pointCount === 0) {
    return (
      <FloatingCard style={[styles.card, styles.row]}>
        <Titles title="No points yet" subtitle={ADD_HINT} />
        <ActionButton label="Import" variant="text" onPress={() => navigation.navigate('Import')} />
      </FloatingCard>
    );
  }
  return (
    <FloatingCard style={[styles.card, styles.row]}>
      <Titles title={formatCount(pointCount, 'point')} subtitle={ADD_HINT} />
      <SquareButton
        icon="filter-variant"
        label="Filter points in the list"
        variant="plain"
        onPress={() => navigation.navigate('Tabs', { screen: 'List' })}
      />
    </FloatingCard>
  );
}

function Titles(props: { readonly title: string; readonly subtitle: string }): ReactElement {
  return (
    <View style={styles.titles}>
      <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
        {props.title}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
      >
        {props.subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADII.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 16, paddingRight: 8 },
  wideRow: { paddingRight: 16 },
  titles: { flex: 1, gap: 2, paddingVertical: 12 },
});
