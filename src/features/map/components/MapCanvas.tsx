import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../components/hooks/useServices';
import type { MapSurfaceProps } from '../../../platform/MapSurface';
import { useNativeSurface } from '../hooks/useNativeSurface';
import type { MapSession } from '../session/mapSession';
import { SkiaSurface } from '../skia/SkiaSurface';

interface MapCanvasProps {
  readonly session: MapSession;
  readonly isActive: boolean;
}

/** Shows the native map, or the Skia surface without one, and loads the tiles that it needs. */
export function MapCanvas({ session, isActive }: MapCanvasProps): ReactElement | null {
  const { tiles } = useServices();
  const { viewport, cameraTarget, markers, selectedPoint } = useStore(session);
  const { status, Surface, onReady } = useNativeSurface(isActive);

  useEffect(() => {
    if (!isActive || status === 'starting') return;
    const { zoom } = viewport;
    // The native map chooses its own level, which is on one side of the zoom.
    const levels = status === 'ready' ? [Math.floor(zoom), Math.ceil(zoom)] : [Math.round(zoom)];
    tiles.showViewport(viewport, Array.from(new Set(levels)));
  }, [isActive, status, tiles, viewport]);
  useEffect(() => (isActive ? tiles.pause : undefined), [isActive, tiles]);

  const events = session.surfaceEvents;
  const props: MapSurfaceProps = { viewport, cameraTarget, markers, selectedPoint, events };
  if (status === 'unavailable') return <SkiaSurface {...props} />;
  return Surface ? <Surface {...props} onReady={onReady} /> : null;
}
