import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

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
        style={styles.target}
        {...accessibilityProps}
      >
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Text variant="label" color={color} align="center" style={styles.label}>
            {option.label}
          </Text>
          {option.count !== undefined && (
            <Text variant="caption" color={color}>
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
      paddingHorizontal: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.inset,
    },
    target: { flex: 1, minHeight: sizes.touchTarget + spacing.xxs, paddingVertical: spacing.xs },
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
