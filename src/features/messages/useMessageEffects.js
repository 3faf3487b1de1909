import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import useSocketInvalidation from '../../api/useSocketInvalidation';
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

  useSocketInvalidation('thread:updated', () => [THREAD_ACTIVITY_TAG]);
  useSocketInvalidation('entry:updated', (entry) => (entry.userId === userId ? ['Thread'] : []));
};

export default useMessageEffects;
