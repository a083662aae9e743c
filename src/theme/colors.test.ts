import { computeContrast, MIN_CONTRAST, type Rgba } from '../../test/helpers/contrast';
import { DARK_COLORS, GRADIENTS, LIGHT_COLORS, type ColorName } from './colors';

/** Below this ratio a tinted surface has no visible edge. */
const MIN_TINT_CONTRAST = 1.09;
const TONES = ['accent', 'danger', 'warning', 'success'] as const;

function parseColor(hexColor: string): Rgba {
  const channels = hexColor.match(/\w\w/g)?.map((pair) => parseInt(pair, 16)) ?? [];
  const [red = 0, green = 0, blue = 0, alpha = 255] = channels;
  return [red, green, blue, alpha / 255];
}

function computeHexContrast(color: string, ...backgrounds: string[]): number {
  return computeContrast(parseColor(color), backgrounds.map(parseColor));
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
      computeHexContrast(colors[text], colors[background], colors.card) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each(['accentTintBorder', 'dangerTint', 'warningTint', 'successTint'] as const)(
  'the light %s stands out from the page',
  (colorName) => {
    const contrast = computeHexContrast(LIGHT_COLORS[colorName], LIGHT_COLORS.page);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TINT_CONTRAST);
  },
);

test.each(Object.values(GRADIENTS).flat())(
  'white text keeps 4.5:1 on the gradient stop %s',
  (stop) => {
    expect(computeHexContrast(LIGHT_COLORS.onColor, stop)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
