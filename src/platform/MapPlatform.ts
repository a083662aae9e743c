/** The tile source and the lazily loaded native map. */
export type MapPlatform = Record<string, never>;
