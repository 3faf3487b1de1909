export {
  avatarColors,
  coverGradients,
  getMedalColor,
  getToneColorNames,
  pickByKey,
} from './colors';
export { radii, sizes, spacing } from './metrics';
export { default as ThemeProvider, useTheme } from './ThemeProvider';
export { createNavigationTheme } from './themes';
export {
  fonts,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALES,
  typography,
} from './typography';
export { useStyles } from './useStyles';
