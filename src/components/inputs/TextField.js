import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, useStyles, useTheme } from '../../theme';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

const TextField = ({
  label,
  error,
  hint,
  icon,
  trailing,
  multiline = false,
  isLabelHidden = false,
  disabled = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame label={!isLabelHidden && label} error={error} hint={hint} style={style}>
      <InputBox icon={icon} trailing={trailing} isFocused={isFocused} isInvalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          readOnly={disabled}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // Android would paint this color opaquely behind the selected text.
          selectionColor={Platform.select({ ios: colors.brandText })}
          cursorColor={colors.brandText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            multiline && styles.multiline,
            disabled && styles.disabled,
            inputStyle,
          ]}
          {...inputProps}
        />
      </InputBox>
    </FieldFrame>
  );
};

const createStyles = ({ colors, sizes, spacing, typography }) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.input - 2 * sizes.border,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
    disabled: { color: colors.textSecondary },
  });

export default TextField;
