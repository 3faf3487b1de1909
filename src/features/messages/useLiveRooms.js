import { useSocketEvent, useSocketRoom } from '../../services/socketHooks';
import { useListRoomsQuery } from './api';

/** Queries the user's team and group rooms in an event, and follows changes to its groups. */
const useLiveRooms = (eventId, { skip = false } = {}) => {
  const query = useListRoomsQuery({ eventId }, { skip });
  const refetchOnChange = (update) => !skip && update.eventId === eventId && query.refetch();

  useSocketRoom(skip ? null : `event:${eventId}`);
  useSocketEvent('groups:updated', refetchOnChange);
  useSocketEvent('bracket:reset', refetchOnChange);
  return query;
};

export default useLiveRooms;
