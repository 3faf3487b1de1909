import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';
import { selectCurrentUserId } from '../../store/sessionSlice';
import { THREAD_ACTIVITY_TAG } from './api';
import { sendingInterrupted } from './outboxSlice';

/** Keeps unread counts and thread access current on every screen. */
const useMessageEffects = () => {
  const dispatch = useDispatch();
  const userId = useSelector(selectCurrentUserId);

  // A message that was being sent when the app stopped needs a retry.
  useEffect(() => {
    dispatch(sendingInterrupted());
  }, [dispatch]);

  useSocketEvent('thread:updated', () =>
    dispatch(baseApi.util.invalidateTags([THREAD_ACTIVITY_TAG])),
  );
  useSocketEvent('entry:updated', (entry) => {
    if (entry.userId === userId) {
      dispatch(baseApi.util.invalidateTags(['Thread']));
    }
  });
};

export default useMessageEffects;
