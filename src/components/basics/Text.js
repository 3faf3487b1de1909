import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALES, useTheme } from '../../theme';

// Keeps a single word or character off the last line.
const BALANCED_WRAPPING = { textBreakStrategy: 'balanced', lineBreakStrategyIOS: 'push-out' };

const Text = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...(align === 'center' && BALANCED_WRAPPING)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default Text;
