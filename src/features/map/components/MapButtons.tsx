import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDrive, useLibrary, useServices } from '../../../components/hooks/useServices';
import { SquareButton } from '../../../components/SquareButton';
import { ZOOM_RANGE } from '../../../domain/map/viewport';
import { DRIVING_TARGET_SIZE } from '../../../theme/metrics';
import type { MapSession } from '../session/mapSession';

interface MapButtonsProps {
  readonly session: MapSession;
  readonly onLocate: () => void;
}

/** The square buttons down the right side. */
export function MapButtons({ session, onLocate }: MapButtonsProps): ReactElement {
  const { driving } = useServices();
  const hasPoints = useLibrary(({ pointCount }) => pointCount > 0);
  const hasFix = useDrive(({ fix }) => fix !== undefined);
  const isFollowingFix = useStore(session, ({ isFollowing }) => isFollowing) && hasFix;
  const canZoomIn = useStore(session, ({ viewport }) => viewport.zoom < ZOOM_RANGE.max);
  const canZoomOut = useStore(session, ({ viewport }) => viewport.zoom > ZOOM_RANGE.min);
  return (
    <View style={styles.column}>
      <View style={styles.zoomButtons}>
        <SquareButton
          icon="plus"
          label="Zoom in"
          isDisabled={!canZoomIn}
          onPress={() => session.camera.zoomBy(1)}
        />
        <SquareButton
          icon="minus"
          label="Zoom out"
          isDisabled={!canZoomOut}
          onPress={() => session.camera.zoomBy(-1)}
        />
      </View>
      {hasPoints && (
        <SquareButton
          icon="fit-to-screen-outline"
          label="Show all points"
          onPress={session.fitShownPoints}
        />
      )}
      <SquareButton
        icon={isFollowingFix ? 'crosshairs-gps' : 'crosshairs'}
        label={isFollowingFix ? 'Stop following my position' : 'Follow my position'}
        onPress={isFollowingFix ? session.camera.stopFollowing : onLocate}
      />
      <SquareButton
        icon="map-marker-plus"
        variant="primary"
        size={DRIVING_TARGET_SIZE}
        label={isFollowingFix ? 'Mark here' : 'Add a point at the centre'}
        onPress={
          isFollowingFix
            ? driving.markHere
            : () => session.editor.addPoint(session.getState().viewport)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8, alignItems: 'flex-end', pointerEvents: 'box-none' },
  zoomButtons: { gap: 8, marginBottom: 8, pointerEvents: 'box-none' },
});
