import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Keeps the option with `selectedValue` centered in a horizontal ScrollView. Returns that view's
 * `scrollProps`, and `createLayoutHandler(value)` for the `onLayout` of each option.
 */
export const useCenteredSelection = (selectedValue) => {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [centers, setCenters] = useState({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedCenter = centers[selectedValue];

  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0) {
      const offset = Math.min(selectedCenter - viewportWidth / 2, contentWidth - viewportWidth);
      scrollRef.current?.scrollTo({ x: Math.max(offset, 0), animated: !isMotionReduced });
    }
  }, [selectedCenter, viewportWidth, contentWidth, isMotionReduced]);

  const createLayoutHandler = (value) => (event) => {
    const { x, width } = event.nativeEvent.layout;
    setCenters((current) => ({ ...current, [value]: x + width / 2 }));
  };

  return {
    createLayoutHandler,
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
