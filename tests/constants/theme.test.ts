import { createTheme } from '@/constants/theme';
import { THEME_COLORS } from '@/lib/settings';

const MIN_CONTRAST = 4.5;

/** Returns [red, green, blue, alpha] for `#RRGGBB` or `rgba(...)`. */
function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

/** Paints each layer over the one before it. */
function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduce((under, over) => under.map((channel, index) => channel + (over[index] - channel) * over[3]));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 10.31 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(text, ...backgroundLayers) {
  const [darker, lighter] = [parseColor(text), blendLayers(backgroundLayers)]
    .map(getLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

/** Lists [text, ...background layers] for every combination that the components draw. */
function listColorPairs({ colors, tones, heroGradient }) {
  const surfaces = [colors.background, colors.card, colors.inset];
  const textColors = ['text', 'secondaryText', 'accent', 'success', 'warning', 'danger', 'info'].map(
    (name) => colors[name],
  );
  return [
    ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
    ...Object.values(tones).map(({ foreground, tint }) => [foreground, tint]),
    ...[colors.text, colors.secondaryText].map((text) => [text, colors.accentTint]),
    ...[colors.accent, colors.danger, colors.info].map((surface) => [colors.onAccent, surface]),
    ...heroGradient.flatMap((stop) => [
      [colors.onHero, stop],
      [colors.onHero, stop, colors.heroInset],
      [colors.onHero, stop, colors.heroHighlight],
    ]),
    [colors.inverseText, colors.inverseSurface],
    [colors.inverseAccent, colors.inverseSurface],
  ];
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  test.each(THEME_COLORS)('with the %s accent has a contrast of 4.5 for all text', (accent) => {
    const weakPairs = listColorPairs(createTheme(scheme, accent)).filter(
      (pair) => getContrast(...pair) < MIN_CONTRAST,
    );

    expect(weakPairs).toEqual([]);
  });
});
