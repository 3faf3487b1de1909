import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';
import Chip from './Chip';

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
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [chipCenters, setChipCenters] = useState({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedValues = isMultiple ? (value ?? []) : [value];
  const selectedCenter = isMultiple ? undefined : chipCenters[value];

  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0) {
      const offset = Math.min(selectedCenter - viewportWidth / 2, contentWidth - viewportWidth);
      scrollRef.current.scrollTo({ x: Math.max(offset, 0), animated: !isMotionReduced });
    }
  }, [selectedCenter, viewportWidth, contentWidth, isMotionReduced]);

  const toggleValue = (optionValue) =>
    selectedValues.includes(optionValue)
      ? selectedValues.filter((selectedValue) => selectedValue !== optionValue)
      : [...selectedValues, optionValue];

  const recordCenter = (optionValue, { x, width }) =>
    setChipCenters((current) => ({ ...current, [optionValue]: x + width / 2 }));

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
          onLayout={
            isScrollable
              ? ({ nativeEvent }) => recordCenter(option.value, nativeEvent.layout)
              : undefined
          }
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
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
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
