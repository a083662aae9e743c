export const CORNER_BUTTON_SIZE = 52;

/** The diameter of the largest centred circle in the area that clears a button in each corner. */
export function computeScopeSize(width: number, height: number): number {
  const cornerDistance = Math.hypot(
    width / 2 - CORNER_BUTTON_SIZE,
    height / 2 - CORNER_BUTTON_SIZE,
  );
  return Math.floor(Math.min(width, height, 2 * cornerDistance));
}
