import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useStyles } from '../../theme';
import { Fill, Stack } from '../basics/layout';
import { BottomClearanceContext } from './BottomClearanceContext';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';
import ScrollBody from './ScrollBody';

const FLOATING_CLEARANCE = sizes.floatingButton + spacing.lg;

/**
 * The frame of every screen. When the keyboard opens, `footer` moves above it: over a
 * scrollable body, or by shrinking a fixed one. `header={null}` removes the header.
 */
const Screen = ({
  header,
  toolbar,
  footer,
  floating,
  isTab = false,
  isScrollable = false,
  isEdgeToEdge = false,
  bannerComponent: ConnectionBanner = OfflineBanner,
  onRefresh,
  scrollRef,
  contentStyle,
  style,
  children,
  ...headerProps
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  // Disabling KeyboardAvoidingView while the keyboard is open would leave its padding in place,
  // so it stays enabled after the footer is removed.
  const [hasHadFooter, setHasHadFooter] = useState(Boolean(footer));
  if (footer && !hasHadFooter) {
    setHasHadFooter(true);
  }
  const offlineBanner = (
    <ConnectionBanner
      style={[
        styles.banner,
        isEdgeToEdge && { marginBottom: bodyInset + spacing.sm, marginTop: spacing.sm },
      ]}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasHadFooter && !isScrollable}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }, style]}
    >
      {header === undefined ? <ScreenHeader isTab={isTab} {...headerProps} /> : header}
      {!isEdgeToEdge && offlineBanner}
      {Boolean(toolbar) && (
        <Stack gap="sm" style={styles.toolbar}>
          {toolbar}
        </Stack>
      )}
      <BottomClearanceContext value={bodyInset + (floating ? FLOATING_CLEARANCE : 0)}>
        <Fill style={!isScrollable && contentStyle}>
          {isScrollable ? (
            <ScrollBody onRefresh={onRefresh} scrollRef={scrollRef} contentStyle={contentStyle}>
              {children}
            </ScrollBody>
          ) : (
            children
          )}
          {Boolean(floating) && (
            <View style={[styles.floating, { bottom: bodyInset + spacing.lg }]}>{floating}</View>
          )}
        </Fill>
      </BottomClearanceContext>
      {isEdgeToEdge && offlineBanner}
      {Boolean(footer) && (
        <KeyboardStickyView enabled={isScrollable} offset={{ opened: bottomInset }}>
          <Stack gap="sm" style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
    toolbar: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    floating: {
      position: 'absolute',
      right: spacing.gutter,
      left: spacing.gutter,
      pointerEvents: 'box-none',
    },
    footer: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      borderTopWidth: sizes.border,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });

export default Screen;
