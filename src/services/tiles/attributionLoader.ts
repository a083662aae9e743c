import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { ignoreError } from '../ignoreError';
import { runWithTimeout } from './runWithTimeout';

/** The viewport must be unchanged this long before its attribution is requested. */
const DEBOUNCE_MS = 500;

export interface AttributionLoader {
  /** Replaces any earlier request. A failure leaves the last attribution in place. */
  request(viewport: Viewport): void;
  cancel(): void;
}

export function createAttributionLoader(
  { clock, map, network }: PlatformAdapters,
  onLoad: (attribution: string) => void,
): AttributionLoader {
  let cancelRequest: (() => void) | undefined;

  function loadAttribution(viewport: Viewport, parentSignal: AbortSignal): void {
    const source = map.tileSource;
    if (!source || !network.isOnline()) return;
    const bounds = getViewportBounds(viewport);
    const zoom = Math.round(viewport.zoom);
    runWithTimeout(
      clock,
      (signal) => source.fetchAttribution(bounds, zoom, signal),
      parentSignal,
    ).then(onLoad, ignoreError);
  }

  return {
    request(viewport) {
      cancelRequest?.();
      const controller = new AbortController();
      const cancelTimer = clock.startTimer(
        () => loadAttribution(viewport, controller.signal),
        DEBOUNCE_MS,
      );
      cancelRequest = () => {
        cancelTimer();
        controller.abort();
      };
    },
    cancel: () => cancelRequest?.(),
  };
}
