export const PAGE_PADDING = 16;
export const RADII = { hero: 28, sheet: 24, card: 20, row: 16, control: 14 } as const;

export const MIN_TARGET_SIZE = 48;
/** Minimum size of a control that is used while driving. */
export const DRIVING_TARGET_SIZE = 64;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 20px rgba(0, 0, 0, 0.12)',
  thumb: '0 1px 3px rgba(0, 0, 0, 0.3)',
} as const;

export const TAB_BAR = { height: 70, radius: 32, sideMargin: 24, minBottomMargin: 12 } as const;
