import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';

const SCROLL_MARGIN = 96;

/**
 * With `isMultiple`, `value` is an array. With `isScrollable`, the chips form one
 * line that extends over the parent's gutter and scrolls to the selected chip.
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
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedValues = isMultiple ? (value ?? []) : [value];
  const selectedOffset = isMultiple ? undefined : offsets[value];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
    }
  }, [selectedOffset]);

  const toggleValue = (optionValue) =>
    selectedValues.includes(optionValue)
      ? selectedValues.filter((selectedValue) => selectedValue !== optionValue)
      : [...selectedValues, optionValue];

  const recordOffset = (optionValue, { nativeEvent }) =>
    setOffsets((current) => ({ ...current, [optionValue]: nativeEvent.layout.x }));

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
          onLayout={isScrollable ? (event) => recordOffset(option.value, event) : undefined}
        />
      ))}
    </View>
  );

  return isScrollable ? (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
    >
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
