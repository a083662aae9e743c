import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsShortScreen } from '../../../components/hooks/useIsShortScreen';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { SnackbarAnchor } from '../../../components/SnackbarAnchor';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../../theme/metrics';
import type { MapSession } from '../session/mapSession';
import { FollowStatus } from './FollowStatus';
import { MapAttribution } from './MapAttribution';
import { MapButtons } from './MapButtons';
import { MapTopCard } from './MapTopCard';
import { PointSheet } from './PointSheet';
import { TileBanner } from './TileBanner';
import { UndoRedoBar } from './UndoRedoBar';

const GAP = 8;

/** Everything that floats over the map. Touches between the controls reach the map. */
export function MapControls({ session }: { readonly session: MapSession }): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isShortScreen = useIsShortScreen();
  const selection = useStore(session, (state) => state.selection);
  const selectedPoint = useStore(session, (state) => state.selectedPoint);
  const isFollowing = useStore(session, (state) => state.isFollowing);
  const [hasAskedToFollow, setHasAskedToFollow] = useState(false);

  function startFollowing(): void {
    setHasAskedToFollow(true);
    session.camera.startFollowing();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.top, { paddingTop: insets.top + 12 }]}>
        <MapTopCard session={session} />
        <View style={[styles.banners, isShortScreen && !selectedPoint && styles.besideButtons]}>
          <TileBanner />
          {hasAskedToFollow && isFollowing && (
            <FollowStatus onClose={session.camera.stopFollowing} />
          )}
        </View>
      </View>
      <View style={[styles.bottom, { marginBottom: selectedPoint ? GAP : tabBarInset - GAP / 2 }]}>
        <View style={styles.row}>
          <View style={styles.history}>
            <View style={styles.snackbarArea}>
              <SnackbarAnchor bottom={GAP} />
            </View>
            <UndoRedoBar />
          </View>
          {!selectedPoint && <MapButtons session={session} onLocate={startFollowing} />}
        </View>
        <MapAttribution />
      </View>
      {selection && selectedPoint && (
        <PointSheet point={selectedPoint} selection={selection} editor={session.editor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  top: { gap: GAP, paddingHorizontal: PAGE_PADDING, zIndex: 1, pointerEvents: 'box-none' },
  banners: { gap: GAP, pointerEvents: 'box-none' },
  besideButtons: { marginRight: MIN_TARGET_SIZE + GAP },
  // When space runs out, the buttons overflow upwards, beside the banners, and not into the tab bar.
  bottom: {
    flex: 1,
    minHeight: 0,
    justifyContent: 'flex-end',
    gap: GAP,
    paddingHorizontal: PAGE_PADDING,
    pointerEvents: 'box-none',
  },
  row: {
    flex: 1,
    minHeight: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: GAP,
    pointerEvents: 'box-none',
  },
  history: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // The snackbar keeps the page padding from its parent's sides, which this cancels.
  snackbarArea: { flex: 1, marginHorizontal: -PAGE_PADDING, pointerEvents: 'box-none' },
});
