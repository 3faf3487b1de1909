import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';
import { useCenteredSelection } from './useCenteredSelection';

/**
 * With `isMultiple`, `value` is an array. With `isScrollable`, the chips form one
 * line that extends over the parent's gutter and centers the selected chip.
 */
const ChipGroup = ({
  options,
  value,
  onChange,
  label,
  isMultiple = false,
  isScrollable = false,
  disabled,
  style,
}) => {
  const selectedValues = isMultiple ? (value ?? []) : [value];
  const { scrollProps, selectedRef } = useCenteredSelection(isMultiple ? undefined : value);

  const toggleValue = (optionValue) =>
    selectedValues.includes(optionValue)
      ? selectedValues.filter((selectedValue) => selectedValue !== optionValue)
      : [...selectedValues, optionValue];

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.line : [styles.wrapped, style]]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={selectedValues.includes(option.value)}
          isSelected={selectedValues.includes(option.value)}
          label={option.label}
          icon={option.icon}
          count={option.count}
          disabled={disabled || option.disabled}
          onPress={() => onChange(isMultiple ? toggleValue(option.value) : option.value)}
          ref={option.value === value ? selectedRef : undefined}
        />
      ))}
    </View>
  );

  return isScrollable ? (
    <ScrollView {...scrollProps} style={[styles.scroll, style]}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: spacing.gutter },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
});

export default ChipGroup;
