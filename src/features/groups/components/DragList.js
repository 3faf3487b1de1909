import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Fill, useFontScale } from '../../../components';
import { useStyles } from '../../../theme';
import useDragAndDrop from '../useDragAndDrop';

const ROW_HEIGHT = 56;
const MAX_ROW_SCALE = 1.6;

const canDragAny = () => true;

/** A virtualized list of equally high rows that can be dragged onto each other. Each item has a `key`. */
const DragList = ({
  items,
  renderRow,
  isEnabled = true,
  canDrag = canDragAny,
  onDrop,
  ...listProps
}) => {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const rowHeight = ROW_HEIGHT * Math.min(useFontScale(), MAX_ROW_SCALE);
  const { gesture, pointerY, draggedItem, targetIndex, handleScroll } = useDragAndDrop({
    listRef,
    items,
    rowHeight,
    isEnabled,
    canDrag,
    onDrop,
  });
  const previewPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - rowHeight / 2 }],
  }));

  const renderItem = ({ item, index }) => (
    <View style={[{ height: rowHeight }, item.key === draggedItem?.key && styles.source]}>
      {renderRow(item)}
      {index === targetIndex && <View style={styles.target} />}
    </View>
  );

  return (
    <GestureDetector gesture={gesture}>
      <Fill collapsable={false} style={styles.viewport}>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={({ key }) => key}
          renderItem={renderItem}
          onScroll={handleScroll}
          scrollEnabled={!draggedItem}
          maintainVisibleContentPosition={{ disabled: true }}
          {...listProps}
        />
        {draggedItem && (
          <Animated.View
            aria-hidden
            style={[styles.preview, { height: rowHeight }, previewPosition]}
          >
            {renderRow(draggedItem)}
          </Animated.View>
        )}
      </Fill>
    </GestureDetector>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    viewport: { overflow: 'hidden' },
    source: { opacity: 0.35 },
    target: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.brandText,
      borderRadius: radii.sm,
    },
    preview: {
      position: 'absolute',
      top: 0,
      right: spacing.sm,
      left: spacing.xxxl,
      overflow: 'hidden',
      borderWidth: sizes.border,
      borderColor: colors.brand,
      borderRadius: radii.sm,
      backgroundColor: colors.card,
      boxShadow: `0 6px 20px ${colors.floatingShadow}`,
      pointerEvents: 'none',
    },
  });

export default DragList;
