import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `theme` ('system', 'light' or 'dark') to native dialogs, pickers and keyboards. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
