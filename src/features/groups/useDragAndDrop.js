import { useEffect, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const LONG_PRESS_DURATION_MS = 250;
const TRACKING_INTERVAL_MS = 32;
const SCROLL_EDGE_HEIGHT = 64;
const MAX_SCROLL_STEP = 40;

/** Returns the dp to scroll per interval: faster as `pointerY` nears an edge, and 0 in the middle. */
const getScrollStep = (pointerY, viewportHeight) => {
  const topOverlap = Math.max(SCROLL_EDGE_HEIGHT - pointerY, 0);
  const bottomOverlap = Math.max(pointerY - (viewportHeight - SCROLL_EDGE_HEIGHT), 0);
  const ratio = (bottomOverlap - topOverlap) / SCROLL_EDGE_HEIGHT;
  return Math.min(Math.max(ratio, -1), 1) * MAX_SCROLL_STEP;
};

/** Returns the index of the row at `contentY` dp from the top of the list's content. */
const getRowIndex = (contentY, rowHeight) => Math.max(Math.floor(contentY / rowHeight), 0);

/**
 * Long-press drag for a list whose rows all have `rowHeight`. One gesture covers the whole list,
 * so a drag continues while its row is recycled. Calls `onDrop(draggedItem, targetItem)`.
 */
const useDragAndDrop = ({ listRef, items, rowHeight, isEnabled, canDrag, onDrop }) => {
  const pointerY = useSharedValue(0);
  const scrollOffsetRef = useRef(0);
  const draggedItemRef = useRef(null);
  const [draggedItem, setDraggedItem] = useState(null);
  const [targetIndex, setTargetIndex] = useState(null);
  const itemCount = items.length;

  const getIndexAt = (viewportY) => getRowIndex(scrollOffsetRef.current + viewportY, rowHeight);

  const startDrag = (viewportY) => {
    const item = items[getIndexAt(viewportY)];
    draggedItemRef.current = item && canDrag(item) ? item : null;
    setDraggedItem(draggedItemRef.current);
  };

  const endDrag = (viewportY, isCanceled) => {
    const item = draggedItemRef.current;
    const targetItem = items[Math.min(getIndexAt(viewportY), itemCount - 1)];
    draggedItemRef.current = null;
    setDraggedItem(null);
    setTargetIndex(null);
    if (item && !isCanceled && targetItem.key !== item.key) {
      onDrop(item, targetItem);
    }
  };

  useEffect(() => {
    if (!draggedItem) {
      return undefined;
    }
    const startY = pointerY.get();
    const trackPointer = () => {
      const viewportY = pointerY.get();
      const offset = scrollOffsetRef.current;
      const step = getScrollStep(viewportY, listRef.current.getWindowSize().height);
      // A row picked up near an edge does not scroll the list until it is moved.
      if (step !== 0 && Math.abs(viewportY - startY) > rowHeight / 4) {
        listRef.current.scrollToOffset({ offset: Math.max(offset + step, 0), animated: false });
      }
      setTargetIndex(Math.min(getRowIndex(offset + viewportY, rowHeight), itemCount - 1));
    };
    const timer = setInterval(trackPointer, TRACKING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedItem, itemCount, listRef, pointerY, rowHeight]);

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: (event) => {
      'worklet';
      pointerY.set(event.y);
      scheduleOnRN(startDrag, event.y);
    },
    onUpdate: (event) => {
      'worklet';
      pointerY.set(event.y);
    },
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(endDrag, pointerY.get(), event.canceled);
    },
  });

  const handleScroll = (event) => {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  };

  return { gesture, pointerY, draggedItem, targetIndex, handleScroll };
};

export default useDragAndDrop;
