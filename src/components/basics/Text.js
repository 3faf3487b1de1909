import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../theme';

const Text = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default Text;
