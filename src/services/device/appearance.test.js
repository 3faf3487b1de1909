import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the %s theme sets the color scheme to %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
