import { useEffect, useState } from 'react';
import { sizes } from '../../theme';
import { ModalLayerContext, useModalLayer } from './modalLayer';
import { SetToastContext, ToastContext } from './toastContexts';
import ToastHost from './ToastHost';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

const OverlayProvider = ({ children }) => {
  const rootLayer = useModalLayer(true);
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const duration = toast.tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>
        <ModalLayerContext value={rootLayer}>
          {children}
          <ToastHost topOffset={sizes.header} />
        </ModalLayerContext>
      </ToastContext>
    </SetToastContext>
  );
};

export default OverlayProvider;
