/** Red, green and blue from 0 to 255, and alpha from 0 to 1. */
export type Rgba = readonly [number, number, number, number];

/** The WCAG AA minimum for text. */
export const MIN_CONTRAST = 4.5;

const WHITE: Rgba = [255, 255, 255, 1];

/** The WCAG contrast ratio of `color` on a stack of `backgrounds`, innermost first. */
export function computeContrast(color: Rgba, backgrounds: readonly Rgba[]): number {
  const background = backgrounds.reduceRight(blendOver, WHITE);
  const luminances = [blendOver(background, color), background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOver(opaqueColor: Rgba, color: Rgba): Rgba {
  const alpha = color[3];
  const blendChannel = (index: 0 | 1 | 2): number =>
    color[index] * alpha + opaqueColor[index] * (1 - alpha);
  return [blendChannel(0), blendChannel(1), blendChannel(2), 1];
}

function computeLuminance([red, green, blue]: Rgba): number {
  return 0.2126 * toLinear(red) + 0.7152 * toLinear(green) + 0.0722 * toLinear(blue);
}

function toLinear(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}
