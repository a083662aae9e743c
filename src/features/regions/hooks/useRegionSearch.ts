import { useCallback, useEffect, useMemo, useState } from 'react';
import { useJob } from '../../../components/hooks/useJob';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { countPointsByRegion } from '../../../domain/regions/countPointsByRegion';
import { loadRegions, type Region } from '../../../domain/regions/region';
import { createRegionIndex, searchRegions } from '../../../domain/regions/searchRegions';

export interface RegionMatch {
  readonly region: Region;
  /** Undefined while the points are being counted. */
  readonly pointCount?: number;
}

/**
 * Returns undefined while loading. Blank text lists the countries with the most points first, so
 * it waits for the counts; a search does not.
 */
export function useRegionSearch(
  text: string,
  points: readonly Coordinates[],
): RegionMatch[] | undefined {
  const [regions, setRegions] = useState<readonly Region[]>([]);
  useEffect(() => {
    void loadRegions().then(setRegions);
  }, []);

  const { result: index } = useJob(useCallback(() => createRegionIndex(regions), [regions]));
  const { result: counts } = useJob(
    useCallback(() => countPointsByRegion(points, regions), [points, regions]),
  );

  return useMemo(() => {
    const isBlank = text.trim() === '';
    if (!index?.length || (isBlank && !counts)) return undefined;
    const matches = searchRegions(index, text).map((region) => ({
      region,
      pointCount: counts?.get(region),
    }));
    if (!isBlank) return matches;
    return matches.sort((first, second) => (second.pointCount ?? 0) - (first.pointCount ?? 0));
  }, [counts, index, text]);
}
