import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectCurrentUserId } from '../../store/sessionSlice';

/**
 * Calls the stable `callback` when the component unmounts because its user signed out.
 * An unmount alone proves nothing: Android also unmounts the app when its activity closes.
 */
const useSignOutEffect = (callback) => {
  const store = useStore();

  useEffect(() => {
    const userId = selectCurrentUserId(store.getState());
    return () => {
      if (selectCurrentUserId(store.getState()) !== userId) {
        callback();
      }
    };
  }, [store, callback]);
};

export default useSignOutEffect;
