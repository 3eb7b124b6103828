import { darkColors, lightColors, toneColors, type ColorName } from '../colors';
import { mapColors } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function computeLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function computeContrast(foreground: string, background: string): number {
  const ratio = (computeLuminance(foreground) + 0.05) / (computeLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textCaption',
  'accentText',
  'successText',
  'warningText',
  'errorText',
] as const;
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted'] as const;
const TEXT_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface): ColorPair => [text, surface])),
  ...Object.values(toneColors).map((tone): ColorPair => [tone.foreground, tone.background]),
  ['text', 'surfaceRaised'],
  ['textSecondary', 'accentTint'],
  ['textInverse', 'surfaceInverse'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
];

it('computes the reference contrast of #777777 on white', () => {
  expect(computeContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['accent', 'controlOutline'] as const)('has AA contrast for a control in %s', (name) => {
    expect(computeContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

it.each(['control', 'start', 'track'] as const)(
  'has AA contrast for a label on the map color %s',
  (name) => {
    expect(computeContrast(mapColors.onControl, mapColors[name])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
