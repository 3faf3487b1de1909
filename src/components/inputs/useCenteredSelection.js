import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Keeps the option with `selectedValue` centered in a horizontal ScrollView. Returns that view's
 * `scrollProps`, and `selectedRef` for the selected option.
 */
export const useCenteredSelection = (selectedValue) => {
  const scrollRef = useRef(null);
  const selectedRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    const centerOption = (left, top, width) => {
      const offset = Math.min(left + (width - viewportWidth) / 2, contentWidth - viewportWidth);
      scrollRef.current?.scrollTo({ x: Math.max(offset, 0), animated: !isMotionReduced });
    };
    if (viewportWidth > 0 && contentWidth > viewportWidth) {
      selectedRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), centerOption);
    }
  }, [selectedValue, viewportWidth, contentWidth, isMotionReduced]);

  return {
    selectedRef,
    scrollProps: {
      ref: scrollRef,
      horizontal: true,
      showsHorizontalScrollIndicator: false,
      keyboardShouldPersistTaps: 'handled',
      onLayout: (event) => setViewportWidth(event.nativeEvent.layout.width),
      onContentSizeChange: setContentWidth,
    },
  };
};
