import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme } from './themes';

const styleCaches = new Map([
  [darkTheme, new WeakMap()],
  [lightTheme, new WeakMap()],
]);

/** Calls `createStyles` once per theme; every component instance shares the result. */
export const useStyles = (createStyles) => {
  const theme = useTheme();
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles);
};
