import { useDispatch, useSelector } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';
import { selectCurrentUserId } from '../../store/sessionSlice';

/** Refetches the calendar when one of the user's own entries changes. */
const useCalendarUpdates = () => {
  const dispatch = useDispatch();
  const userId = useSelector(selectCurrentUserId);
  const refetchCalendar = () => dispatch(baseApi.util.invalidateTags(['Calendar']));

  useSocketEvent('entry:updated', (entry) => entry.userId === userId && refetchCalendar());
};

export default useCalendarUpdates;
