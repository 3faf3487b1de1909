import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { BottomClearanceContext } from './BottomClearanceContext';
import { IsInScrollViewContext } from './IsInScrollViewContext';
import { useRefreshControl } from './useRefreshControl';

/** Distance in dp from the caret to the keyboard: a footer plus the field's error text. */
const KEYBOARD_CLEARANCE = 124;

const ScrollBody = ({ onRefresh, scrollRef, contentStyle, ...scrollProps }) => {
  const bottomClearance = useContext(BottomClearanceContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <IsInScrollViewContext value>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomClearance + spacing.xxl },
          contentStyle,
        ]}
        {...scrollProps}
      />
    </IsInScrollViewContext>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});

export default ScrollBody;
