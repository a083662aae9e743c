import { useEffect, useMemo } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { createPointList, type PointList } from '../../../services/search/pointList';

/** The list's store, which does no work unless `isVisible`. */
export function usePointList(isVisible: boolean): PointList {
  const services = useServices();
  const pointList = useMemo(() => createPointList(services, services.search), [services]);
  useEffect(() => (isVisible ? pointList.activate() : undefined), [isVisible, pointList]);
  return pointList;
}
