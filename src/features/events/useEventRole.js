import useCurrentUser from '../auth/useCurrentUser';
import { isEventActive, isEventOrganizer } from './eventRules';

/** `canManage` is true for an organizer while the event's groups and matches can still change. */
const useEventRole = (event) => {
  const userId = useCurrentUser().id;
  const isOrganizer = Boolean(event) && isEventOrganizer(event);

  return { userId, isOrganizer, canManage: isOrganizer && isEventActive(event) };
};

export default useEventRole;
