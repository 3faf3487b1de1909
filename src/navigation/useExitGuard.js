import { useEffect, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Intercepts every way of leaving the screen. The system's back button or gesture calls
 * `onStepBack` when it is given, and an exit with unsaved changes waits for `confirmExit`.
 */
const useExitGuard = ({ hasUnsavedChanges, onStepBack }) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);

  const requestExit = (navigate) => setExit({ navigate, isConfirmed: !hasUnsavedChanges });

  usePreventRemove(!exit?.isConfirmed && (hasUnsavedChanges || Boolean(onStepBack)), ({ data }) => {
    if (onStepBack && BACK_ACTION_TYPES.includes(data.action.type)) {
      onStepBack();
    } else {
      requestExit(() => navigation.dispatch(data.action));
    }
  });

  // Navigation follows the render that has disabled the guard.
  useEffect(() => {
    if (exit?.isConfirmed) {
      exit.navigate();
    }
  }, [exit]);

  return {
    isAsking: exit?.isConfirmed === false,
    requestExit,
    confirmExit: () => setExit({ ...exit, isConfirmed: true }),
    cancelExit: () => setExit(null),
    exitWithoutAsking: (navigate) => setExit({ navigate, isConfirmed: true }),
  };
};

export default useExitGuard;
