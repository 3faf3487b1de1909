import { DefaultTheme } from '@react-navigation/native';
import { darkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { fonts, typography } from './typography';

const sharedTokens = { spacing, radii, sizes, fonts, typography };

export const darkTheme = { ...sharedTokens, isDark: true, colors: darkColors };

export const lightTheme = { ...sharedTokens, isDark: false, colors: lightColors };

export const createNavigationTheme = ({ isDark, colors }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.brandText,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.brand,
  },
});
