import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Returns the react-native-modal props that call `onHidden` once the modal has left the screen.
 *
 * `onModalHide` precedes the dismissal of the view controller on iOS, where a share sheet or
 * another modal that is presented in between never appears. `onDismiss` follows the dismissal,
 * but only on iOS, and only for a modal that was shown.
 */
export const useDismissalProps = (onHidden) => {
  const expectsDismissEventRef = useRef(false);

  return {
    onShow: () => {
      expectsDismissEventRef.current = Platform.OS === 'ios';
    },
    onModalHide: () => !expectsDismissEventRef.current && onHidden(),
    onDismiss: () => expectsDismissEventRef.current && onHidden(),
  };
};
