import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { ModalLayerContext } from './modalLayer';
import PresentedModal from './PresentedModal';

/** Requests presentation from the nearest modal layer and renders once it is granted. */
const BaseModal = ({ isVisible, onHidden, children, ...modalProps }) => {
  const id = useId();
  const { isOpen, presentedId, latestRequestedId, dispatch } = useContext(ModalLayerContext);
  // A link or a notification can open another screen, which the modal would otherwise cover.
  const isScreenFocused = useIsFocused();
  const isRequested = Boolean(isVisible) && isOpen && isScreenFocused;

  // The exit animation shows the last visible content, even if the owner has cleared its data.
  const [visibleChildren, setVisibleChildren] = useState(null);
  if (isVisible && visibleChildren !== children) {
    setVisibleChildren(children);
  }

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    Keyboard.dismiss();
    dispatch({ type: 'requested', id });
    return () => dispatch({ type: 'withdrawn', id });
  }, [dispatch, id, isRequested]);

  useEffect(() => () => dispatch({ type: 'hidden', id }), [dispatch, id]);

  const handleHidden = () => {
    dispatch({ type: 'hidden', id });
    if (!isVisible) {
      onHidden?.();
    }
  };

  return (
    presentedId === id && (
      <PresentedModal isOpen={latestRequestedId === id} onHidden={handleHidden} {...modalProps}>
        {visibleChildren}
      </PresentedModal>
    )
  );
};

export default BaseModal;
