import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from '../../theme';
import { IsInScrollViewContext } from '../screen/IsInScrollViewContext';

/** Leaves room for the field's error or hint. */
const INPUT_CLEARANCE = spacing.xxxl;

/**
 * The scrolling body of a modal. The keyboard shrinks the modal, after which iOS does not scroll
 * the focused input back into view. KeyboardAwareScrollView would add the keyboard's height again.
 */
const ModalScrollView = ({ onViewportHeightChange, ...scrollProps }) => {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const revealInput = (left, top, width, height) => {
      const minOffset = top + height + INPUT_CLEARANCE - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) {
        scrollRef.current.scrollTo({ y: minOffset });
      }
    };
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        revealInput,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <IsInScrollViewContext value>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          onViewportHeightChange?.(nativeEvent.layout.height);
        }}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
        {...scrollProps}
      />
    </IsInScrollViewContext>
  );
};

export default ModalScrollView;
