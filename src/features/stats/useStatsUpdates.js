import { useDispatch } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';

/** Refetches the statistics when one of the user's matches changes or a badge is earned. */
const useStatsUpdates = () => {
  const dispatch = useDispatch();
  useSocketEvent('schedule:updated', () => dispatch(baseApi.util.invalidateTags(['Stats'])));
  useSocketEvent('notification:new', ({ kind }) => {
    if (kind === 'achievement_earned') {
      dispatch(baseApi.util.invalidateTags(['Achievement', 'Analytics', 'Stats']));
    }
  });
};

export default useStatsUpdates;
