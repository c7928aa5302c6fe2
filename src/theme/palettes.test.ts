import palettes from './palettes.json';
import { tones } from './theme';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap((background) =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'error'].map((text) => [text, background]),
  ),
  ...['heroStart', 'heroEnd'].flatMap((background) =>
    ['onHero', 'onHeroVariant', 'fishingBand'].map((text) => [text, background]),
  ),
  ...Object.values(tones).map(({ foreground, container }) => [foreground, container]),
  ['tideCurve', 'heroStart'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.entries(palettes))(
  'every text pair of the %s palette reaches 4.5:1',
  (_name, colors) => {
    expect(
      TEXT_PAIRS.filter(
        ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);
