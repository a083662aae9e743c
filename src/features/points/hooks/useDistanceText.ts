import { useSyncExternalStore } from 'react';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import { computeDistanceM, type Coordinates } from '../../../domain/geo/coordinates';
import { formatDistance } from '../../../domain/text/units';

const subscribeToNothing = () => (): void => undefined;

/** The distance from the current fix. While `isLive`, a fix that changes the text re-renders. */
export function useDistanceText(position: Coordinates, isLive: boolean): string | undefined {
  const { drive } = useServices();
  const units = useSetting('units');
  return useSyncExternalStore(isLive ? drive.subscribe : subscribeToNothing, () => {
    const { fix } = drive.getState();
    return fix && formatDistance(computeDistanceM(fix, position), units);
  });
}
