import { useEffect, useState } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import type { NativeMapSurface } from '../../../platform/MapSurface';

export const READY_TIMEOUT_MS = 8000;

interface NativeSurfaceState {
  /** `unavailable`: there is no key, the module failed to load, or the map never became ready. */
  readonly status: 'starting' | 'ready' | 'unavailable';
  readonly Surface?: NativeMapSurface;
}

/** Loads the native map, and times out when it is visible and not ready within `READY_TIMEOUT_MS`. */
export function useNativeSurface(
  isActive: boolean,
): NativeSurfaceState & { readonly onReady: () => void } {
  const { clock, map } = useServices().adapters;
  const [Surface, setSurface] = useState<NativeMapSurface>();
  const [status, setStatus] = useState<NativeSurfaceState['status']>(
    map.loadNativeSurface ? 'starting' : 'unavailable',
  );

  useEffect(() => {
    map.loadNativeSurface?.().then(
      (loadedSurface) => setSurface(() => loadedSurface),
      () => setStatus('unavailable'),
    );
  }, [map]);

  useEffect(() => {
    if (status !== 'starting' || !isActive) return undefined;
    return clock.startTimer(() => setStatus('unavailable'), READY_TIMEOUT_MS);
  }, [clock, isActive, status]);

  return { status, Surface, onReady: () => setStatus('ready') };
}
