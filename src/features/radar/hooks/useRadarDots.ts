import { useEffect, useState } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { selectRadarDots, type RadarDot } from '../radarModel';

/** Dots just outside the outer ring are included, so that they slide in instead of appearing. */
const RANGE_MARGIN_M = 80;

/** The same array until a dot enters, leaves or changes state; motion needs no render. */
export function useRadarDots(): readonly RadarDot[] {
  const services = useServices();
  const [dots, setDots] = useState<readonly RadarDot[]>([]);

  useEffect(() => {
    const { drive, library, settings } = services;
    let currentDots: readonly RadarDot[] = [];
    function updateDots(): void {
      const { fix, radarRangeM } = drive.getState();
      const nextDots = fix ? selectRadarDots(services, fix, radarRangeM + RANGE_MARGIN_M) : [];
      if (haveSameDots(currentDots, nextDots)) return;
      currentDots = nextDots;
      setDots(nextDots);
    }
    updateDots();
    const subscriptions = [drive, library, settings].map((store) => store.subscribe(updateDots));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);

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
