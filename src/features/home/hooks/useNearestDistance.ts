import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import type { SpatialIndex } from '../../../domain/geo/SpatialGrid';
import { computeDistanceM, type Coordinates } from '../../../domain/geo/coordinates';
import type { Point } from '../../../domain/model/point';
import { formatDistance } from '../../../domain/text/units';

/** Tried in order, so that a dense area never searches far. */
const SEARCH_RADII_M = [500, 3000, 20_000];

/** The formatted distance to the nearest point within 20 km, computed only while it is visible. */
export function useNearestDistance(): string | undefined {
  const { drive, library, adapters } = useServices();
  const units = useSetting('units');
  const isFocused = useIsFocused();
  const [distanceText, setDistanceText] = useState<string>();

  useEffect(() => {
    if (!isFocused) return undefined;
    function updateDistance(): void {
      if (!adapters.lifecycle.isInForeground()) return;
      const { fix } = drive.getState();
      const distanceM = fix && findNearestDistanceM(library.getGrid(), fix);
      setDistanceText(distanceM === undefined ? undefined : formatDistance(distanceM, units));
    }
    updateDistance();
    const subscriptions = [drive, library].map((store) => store.subscribe(updateDistance));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [adapters, drive, isFocused, library, units]);

  return distanceText;
}

function findNearestDistanceM(
  grid: SpatialIndex<Point>,
  position: Coordinates,
): number | undefined {
  for (const radiusM of SEARCH_RADII_M) {
    const points = grid.findWithinRadius(position, radiusM);
    if (points.length === 0) continue;
    return points.reduce(
      (nearestM, point) => Math.min(nearestM, computeDistanceM(position, point)),
      radiusM,
    );
  }
  return undefined;
}
