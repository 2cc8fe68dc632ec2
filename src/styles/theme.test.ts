import { darkTheme, lightTheme } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(byte => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(pair) {
  const luminances = pair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minContrast, foregrounds, backgrounds) {
  return foregrounds
    .flatMap(foreground => backgrounds.map(background => [foreground, background]))
    .filter(pair => calculateContrast(pair) < minContrast);
}

describe.each(Object.entries({ lightTheme, darkTheme }))('%s', (_name, theme) => {
  const { colors } = theme;

  test('text has a contrast of 4.5:1 on every surface', () => {
    const textColors = [
      ...['text', 'textMuted', 'link', 'danger', 'warning'].map(name => colors[name]),
      ...Object.values(theme.hazardTextColors),
      ...Object.values(theme.scoreTextColors),
    ];
    const surfaceNames = [
      'background',
      'surface',
      'raisedSurface',
      'selectedSurface',
      'warningSurface',
    ];
    const surfaceColors = surfaceNames.map(name => colors[name]);

    expect(findPairsBelow(4.5, textColors, surfaceColors)).toEqual([]);
  });

  test('text has a contrast of 4.5:1 on every fill', () => {
    const fills = [...Object.values(theme.scoreColors), colors.dangerFill, colors.brandSurface];

    expect(findPairsBelow(4.5, [colors.onFill], fills)).toEqual([]);
  });

  test('icons have a contrast of 3:1 on every hazard colour', () => {
    expect(findPairsBelow(3, [colors.onFill], Object.values(theme.hazardColors))).toEqual([]);
  });
});
