import { ActivityIndicator, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, useStyles, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  unavailable: 'text',
  text: 'brandText',
  danger: 'error',
};

const Button = ({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  // A translucent brand fill turns olive on the dark background.
  const appearance = disabled && variant === 'primary' ? 'unavailable' : variant;
  const color = CONTENT_COLORS[appearance];
  const isCompact = size === 'small' || variant === 'text';

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, !isCompact && styles.large, styles[appearance], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, variant === 'primary' && styles.primaryLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = ({ colors, fonts, radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
    },
    large: { minHeight: sizes.button, borderRadius: radii.md },
    primary: { backgroundColor: colors.brand },
    secondary: { backgroundColor: colors.inset },
    unavailable: { backgroundColor: colors.track },
    text: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
    danger: { backgroundColor: colors.errorTint },
    label: { flexShrink: 1 },
    primaryLabel: { fontFamily: fonts.bold },
  });

export default Button;
