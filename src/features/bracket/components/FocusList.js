import { FlashList } from '@shopify/flash-list';
import { useContext, useImperativeHandle, useRef } from 'react';

import { BottomClearanceContext, useRefreshControl } from '../../../components';
import { spacing } from '../../../theme';

/** A list that opens scrolled to `focusIndex`. A new `key` repeats the scroll. */
const FocusList = ({
  ref,
  focusIndex,
  focusPosition = 0.3,
  gutter = spacing.gutter,
  onRefresh,
  ...listProps
}) => {
  const listRef = useRef(null);
  const bottomClearance = useContext(BottomClearanceContext);
  const refreshControl = useRefreshControl(onRefresh);
  useImperativeHandle(ref, () => listRef.current);

  const scrollToFocus = () => {
    if (focusIndex > 0) {
      listRef.current?.scrollToIndex({ index: focusIndex, viewPosition: focusPosition });
    }
  };

  return (
    <FlashList
      ref={listRef}
      onLoad={scrollToFocus}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: bottomClearance + spacing.lg,
      }}
      {...listProps}
    />
  );
};

export default FocusList;
