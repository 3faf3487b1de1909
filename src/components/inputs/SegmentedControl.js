import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, useStyles } from '../../theme';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import { useIsLargeText } from '../useFontScale';

const SegmentedControl = ({
  options,
  value,
  onChange,
  label,
  role = 'tablist',
  disabled,
  style,
}) => {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  const renderOption = (option) => {
    const isSelected = option.value === value;
    const color = isSelected ? 'onBrand' : 'textSecondary';
    const accessibilityProps =
      role === 'tablist'
        ? { role: 'tab', 'aria-selected': isSelected }
        : { role: 'radio', 'aria-checked': isSelected };

    return (
      <Touchable
        key={String(option.value)}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        style={[styles.target, isLargeText && styles.fittedTarget]}
        {...accessibilityProps}
      >
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Text
            variant="label"
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {option.label}
          </Text>
          {option.count !== undefined && (
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {option.count}
            </Text>
          )}
        </View>
      </Touchable>
    );
  };

  return (
    <View role={role} aria-label={label} style={[styles.track, style]}>
      {options.map(renderOption)}
    </View>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.inset,
    },
    target: {
      flexGrow: 1,
      flexBasis: 0,
      minHeight: sizes.touchTarget + spacing.xxs,
      paddingVertical: spacing.xs,
    },
    // Each segment is as wide as its label, and moves to another line if it must.
    fittedTarget: { flexBasis: 'auto', maxWidth: '100%' },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs + spacing.xxs,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.sm,
    },
    selected: { backgroundColor: colors.brand },
    label: { flexShrink: 1 },
  });

export default SegmentedControl;
