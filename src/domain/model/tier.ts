export type Tier = 'free' | 'full';

export const POINT_LIMIT_BY_TIER: Readonly<Record<Tier, number>> = { free: 500, full: 100_000 };
