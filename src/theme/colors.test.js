import { avatarColors, darkColors, getToneColorNames, lightColors, pickByKey } from './colors';

const MINIMUM_CONTRAST = 4.5;

const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (themeName, colors) => {
  test.each(['text', 'textSecondary', 'brandText', 'success', 'warning', 'error'])(
    '%s has sufficient contrast on every surface',
    (colorName) => {
      for (const surface of ['background', 'card', 'inset', 'brandTint']) {
        expect(getContrast(colors[colorName], colors[surface])).toBeGreaterThanOrEqual(
          MINIMUM_CONTRAST,
        );
      }
    },
  );

  test.each(['brand', 'neutral', 'success', 'warning', 'error', 'live'])(
    'the %s tone has sufficient contrast',
    (tone) => {
      const { foreground, background } = getToneColorNames(tone);

      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MINIMUM_CONTRAST,
      );
    },
  );
});

test.each(avatarColors)('white initials have sufficient contrast on %s', (color) => {
  expect(getContrast(color, lightColors.white)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});

test('pickByKey spreads keys over the whole list', () => {
  const keys = Array.from({ length: 40 }, (element, index) => `Player ${index}`);

  const pickedColors = new Set(keys.map((key) => pickByKey(avatarColors, key)));

  expect(pickedColors.size).toBe(avatarColors.length);
});
