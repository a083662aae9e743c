import { useEffect, useState } from 'react';
import { useIsVisible } from '../../../components/hooks/useIsVisible';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import { findNearest } from '../../../domain/geo/findNearest';
import { formatDistance } from '../../../domain/text/units';

const NEAREST_QUERY = { maxDistanceM: 20_000, maxCount: 1 };

/** The formatted distance to the nearest point within 20 km, computed only while it is visible. */
export function useNearestDistance(): string | undefined {
  const { drive, library } = useServices();
  const units = useSetting('units');
  const isVisible = useIsVisible();
  const [distanceText, setDistanceText] = useState<string>();

  useEffect(() => {
    if (!isVisible) return undefined;
    function updateDistance(): void {
      const { fix } = drive.getState();
      const nearest = fix && findNearest(library.getGrid(), fix, NEAREST_QUERY)[0];
      setDistanceText(nearest && formatDistance(nearest.distanceM, units));
    }
    updateDistance();
    const subscriptions = [
      library.subscribe(updateDistance),
      drive.subscribe(({ fix }, previous) => {
        if (fix !== previous.fix) updateDistance();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [drive, isVisible, library, units]);

  return distanceText;
}
