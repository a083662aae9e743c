import type { Bounds } from '../geo/bounds';

export interface Region extends Bounds {
  readonly name: string;
  /** Absent for a country or territory. */
  readonly country?: string;
  readonly aliases?: readonly string[];
}

/** The list is 450 kB, so it is evaluated on first use and not at start-up. */
export async function loadRegions(): Promise<readonly Region[]> {
  return (await import('../../../assets/regions.json')).default as Region[];
}
