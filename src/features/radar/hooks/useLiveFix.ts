import { useDrive, useSetting } from '../../../components/hooks/useServices';
import type { Fix } from '../../../domain/model/fix';
import { convertFromKmh, KMH_PER_MPS } from '../../../domain/text/units';

/** Selects from the current fix, which is undefined while the signal is lost. */
export function useLiveFix<TValue>(selector: (fix: Fix) => TValue): TValue | undefined {
  return useDrive(({ fix, gpsStatus }) =>
    fix && gpsStatus !== 'lost' ? selector(fix) : undefined,
  );
}

/** The speed in whole km/h or mph. */
export function useDisplaySpeed(): number | undefined {
  const units = useSetting('units');
  return useLiveFix(({ speedMps }) =>
    speedMps === undefined ? undefined : convertFromKmh(speedMps * KMH_PER_MPS, units),
  );
}
