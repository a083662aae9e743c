import { useEffect, useState } from 'react';
import { useIsVisible } from '../../../components/hooks/useIsVisible';
import { useServices } from '../../../components/hooks/useServices';
import { selectRadarDots, type RadarDot } from '../radarModel';

/** Dots just outside the outer ring are included, so that they slide in instead of appearing. */
const RANGE_MARGIN_M = 80;
const DRIVE_INPUTS = ['fix', 'radarRangeM', 'alertingPointIds'] as const;

/** The same array until a dot enters, leaves or changes state; motion needs no render. */
export function useRadarDots(): readonly RadarDot[] {
  const services = useServices();
  const isVisible = useIsVisible();
  const [dots, setDots] = useState<readonly RadarDot[]>([]);

  useEffect(() => {
    if (!isVisible) return undefined;
    const { drive, library, settings } = services;
    let currentDots: readonly RadarDot[] | undefined;
    function updateDots(): void {
      const { fix, radarRangeM } = drive.getState();
      const nextDots = fix ? selectRadarDots(services, fix, radarRangeM + RANGE_MARGIN_M) : [];
      if (currentDots && haveSameDots(currentDots, nextDots)) return;
      currentDots = nextDots;
      setDots(nextDots);
    }
    updateDots();
    const subscriptions = [
      library.subscribe(updateDots),
      settings.subscribe(updateDots),
      drive.subscribe((state, previous) => {
        if (DRIVE_INPUTS.some((input) => state[input] !== previous[input])) updateDots();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isVisible, services]);

  return dots;
}

/** Ignores the order, which changes with the distances on nearly every fix. */
function haveSameDots(first: readonly RadarDot[], second: readonly RadarDot[]): boolean {
  const firstByPoint = new Map(first.map((dot) => [dot.point, dot]));
  return (
    first.length === second.length &&
    second.every(({ point, state, color }) => {
      const dot = firstByPoint.get(point);
      return dot?.state === state && dot.color === color;
    })
  );
}
