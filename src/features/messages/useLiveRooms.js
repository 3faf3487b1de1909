import { useSocketRoom } from '../../services/socketHooks';
import { useListRoomsQuery } from './api';

/** Queries the user's chat rooms in an event, which follow the changes to its groups. */
const useLiveRooms = (eventId, { skip = false } = {}) => {
  useSocketRoom(skip ? null : `event:${eventId}`);
  return useListRoomsQuery({ eventId }, { skip });
};

export default useLiveRooms;
