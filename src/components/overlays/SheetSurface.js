import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_BAR_FONT_SCALE, spacing, useStyles } from '../../theme';
import IconButton from '../basics/IconButton';
import { Fill, Row, Stack } from '../basics/layout';
import Text from '../basics/Text';
import ModalScrollView from './ModalScrollView';

const DISMISS_DISTANCE = 80;

const SheetSurface = ({ title, subtitle, footer, isScrollable = true, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: () => {
      'worklet';
      if (dragOffset.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    },
  });

  return (
    <Animated.View
      style={[
        styles.sheet,
        !isScrollable && styles.tall,
        { paddingBottom: insets.bottom + spacing.lg },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          style={[styles.header, Boolean(subtitle) && styles.headerWithSubtitle]}
        >
          <View style={styles.handle} />
          <Row>
            <Fill>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text
                  variant="bodySmall"
                  color="textSecondary"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {subtitle}
                </Text>
              )}
            </Fill>
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.actions.close')}
              onPress={onClose}
              style={styles.close}
            />
          </Row>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ModalScrollView
          onViewportHeightChange={setViewportHeight}
          onContentSizeChange={(width, height) => setContentHeight(height)}
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {children}
        </ModalScrollView>
      ) : (
        <Fill style={styles.body}>{children}</Fill>
      )}
      {Boolean(footer) && (
        <Stack gap="sm" style={[styles.footer, isOverflowing && styles.dividedFooter]}>
          {footer}
        </Stack>
      )}
    </Animated.View>
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      marginTop: spacing.xxxl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    tall: { flexGrow: 1 },
    header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    headerWithSubtitle: { paddingBottom: spacing.md },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
    },
    close: { alignSelf: 'flex-start', marginRight: -spacing.sm },
    scroll: { flexGrow: 0 },
    body: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
    footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    dividedFooter: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  });

export default SheetSurface;
