import { darkColors, fixedColors, lightColors, outageColors } from './colors';

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const tints = Object.values(colors.tints);
  const textColors = [colors.text, colors.textSecondary, colors.primary, colors.danger];
  const onHeroColors = [
    fixedColors.white,
    fixedColors.onHeroSecondary,
    fixedColors.water,
    fixedColors.amber,
  ];
  return [
    ...textColors.flatMap((text) => [
      [text, colors.background],
      [text, colors.surface],
      [text, colors.panel],
    ]),
    ...tints.flatMap(({ foreground, background }) => [
      [foreground, background],
      [foreground, colors.surface],
      [colors.text, background],
    ]),
    ...onHeroColors.flatMap((text) => [
      [text, colors.hero],
      [text, fixedColors.night],
    ]),
    [colors.text, colors.track],
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.danger],
    [fixedColors.onAmber, fixedColors.amber],
    [fixedColors.onNightLight, fixedColors.nightLight],
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['outage', outageColors],
])('%s theme', (_name, colors) => {
  it('has a contrast of at least 4.5:1 for every text color pair', () => {
    const failingPairs = listTextPairs(colors).filter(
      ([text, background]) => calculateContrast(text, background) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('has a contrast of at least 3:1 for control outlines', () => {
    expect(calculateContrast(colors.controlOutline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
