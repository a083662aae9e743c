/** The controls float over the map, which text at the full font scale would hide. */
export const MAX_MAP_FONT_SCALE = 1.5;
