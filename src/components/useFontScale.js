import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

const LARGE_TEXT_SCALE = 1.5;

/** Returns the factor, from 1 to MAX_FONT_SCALE, by which the system setting enlarges body text. */
export const useFontScale = () =>
  Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);

/** True when text is so large that the parts of a row need a line each. */
export const useIsLargeText = () => useFontScale() >= LARGE_TEXT_SCALE;
