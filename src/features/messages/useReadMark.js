import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import useIsOnline from '../../store/useIsOnline';
import { useMarkThreadReadMutation } from './api';

const selectIsAppActive = (state) => state[baseApi.reducerPath].config.focused;

/** Marks the thread read up to `sequence` while the user can see the screen. */
const useReadMark = (threadId, sequence) => {
  const [markThreadRead] = useMarkThreadReadMutation();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (sequence && isScreenFocused && isAppActive && isOnline) {
      // After a failure the messages stay unread until the next mark.
      markThreadRead({ threadId, body: { sequence } });
    }
  }, [isAppActive, isOnline, isScreenFocused, markThreadRead, sequence, threadId]);
};

export default useReadMark;
