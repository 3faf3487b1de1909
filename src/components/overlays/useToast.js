import { useContext, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { SetToastContext } from './toastContexts';

export const useToast = () => {
  const setToast = useContext(SetToastContext);

  return useMemo(() => {
    const showToast = (message, { tone = 'success' } = {}) => {
      setToast({ message, tone });
      AccessibilityInfo.announceForAccessibility(message);
    };
    const showError = (error) => showToast(getErrorMessage(error), { tone: 'error' });
    return { showToast, showError };
  }, [setToast]);
};
