/** An older fix is a cached position, which the car has long left. */
export const MAX_FIX_AGE_MS = 10_000;
