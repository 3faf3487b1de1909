import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getToneColorNames, spacing, useStyles } from '../../theme';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import { ModalLayerContext } from './modalLayer';
import { ToastContext } from './toastContexts';

const TONE_ICONS = { success: 'check-circle', warning: 'alert', error: 'alert-circle' };

/**
 * Every modal layer has a host; only the topmost open layer renders the toast.
 * `topOffset` is the toast's distance in dp from the status bar.
 */
const ToastHost = ({ topOffset }) => {
  const toast = useContext(ToastContext);
  const layer = useContext(ModalLayerContext);
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  if (!toast || !layer.isOpen || layer.latestRequestedId !== undefined) {
    return null;
  }
  return (
    <View style={[styles.host, { top: insets.top + topOffset }]}>
      <Animated.View
        key={toast.message}
        role="alert"
        entering={FadeInUp.duration(180)}
        style={styles.toast}
      >
        <Icon
          name={TONE_ICONS[toast.tone] ?? 'information'}
          color={getToneColorNames(toast.tone).foreground}
        />
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
};

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      right: spacing.gutter,
      left: spacing.gutter,
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: radii.md,
      backgroundColor: colors.inset,
      boxShadow: `0 6px 20px ${colors.floatingShadow}`,
    },
    message: { flex: 1 },
  });

export default ToastHost;
