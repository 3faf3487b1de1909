import { useDispatch, useSelector } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';
import { selectCurrentUserId } from '../../store/sessionSlice';

/** Refetches the calendar after a change, also for a user who has turned notifications off. */
const useCalendarUpdates = () => {
  const dispatch = useDispatch();
  const userId = useSelector(selectCurrentUserId);
  const refetchCalendar = () => dispatch(baseApi.util.invalidateTags(['Calendar']));

  useSocketEvent('event:updated', refetchCalendar);
  useSocketEvent('entry:updated', (entry) => entry.userId === userId && refetchCalendar());
};

export default useCalendarUpdates;
