import { useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { ModalLayerContext, useModalLayer } from './modalLayer';
import ToastHost from './ToastHost';
import { useDismissalProps } from './useDismissalProps';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;

const PresentedModal = ({ isOpen, placement, label, onClose, onHidden, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const layer = useModalLayer(isOpen);
  const dismissalProps = useDismissalProps(onHidden);
  const isSliding = placement === 'bottom' && !isMotionReduced;

  // The modal always mounts visible, because only a visible modal reports `onModalHide`,
  // and it stays visible until the modal presented over it has closed.
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => setIsVisible(isOpen || layer.presentedId !== null), [isOpen, layer.presentedId]);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      {...dismissalProps}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <ModalLayerContext value={layer}>
        <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.fill}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.content, styles[placement], { paddingTop: insets.top }]}
          >
            {children}
          </KeyboardAvoidingView>
          <ToastHost topOffset={spacing.xs} />
        </GestureHandlerRootView>
      </ModalLayerContext>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
});

export default PresentedModal;
