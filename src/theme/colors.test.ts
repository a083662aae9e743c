import { DARK_COLORS, GRADIENTS, LIGHT_COLORS, type ColorName } from './colors';

const MIN_CONTRAST = 4.5;
const TONES = ['accent', 'danger', 'warning', 'success'] as const;

function parseChannels(hexColor: string): number[] {
  return (hexColor.padEnd(9, 'F').match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16) / 255);
}

/** WCAG relative luminance of `color`, which may be translucent, over `backdrop`. */
function computeLuminance(color: string, backdrop: string): number {
  const channels = parseChannels(color);
  const backdropChannels = parseChannels(backdrop);
  const alpha = channels[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (channels[index] ?? 0) * alpha + (backdropChannels[index] ?? 0) * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(text: string, background: string, backdrop = background): number {
  const luminances = [text, background].map((color) => computeLuminance(color, backdrop) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  ...TONES.map((tone) => `${tone}Text` as const),
];
const TEXT_ON_BACKGROUND: (readonly [ColorName, ColorName])[] = [
  ...TEXT_COLORS.flatMap((text) =>
    (['page', 'card', 'fill'] as const).map((surface) => [text, surface] as const),
  ),
  ...TONES.map((tone) => [`${tone}Text`, `${tone}Tint`] as const),
  ['onColor', 'button'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s text keeps 4.5:1 on its backgrounds', (_, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) =>
      computeContrast(colors[text], colors[background], colors.card) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each(Object.values(GRADIENTS).flat())(
  'white text keeps 4.5:1 on the gradient stop %s',
  (stop) => {
    expect(computeContrast(LIGHT_COLORS.onColor, stop)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
