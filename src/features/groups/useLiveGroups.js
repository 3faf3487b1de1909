import { useSocketRoom } from '../../services/socketHooks';
import { useListGroupsQuery } from './api';

/** Queries the event's groups, and stays in the room whose messages `useBracketUpdates` applies. */
const useLiveGroups = (eventId) => {
  useSocketRoom(`event:${eventId}`);
  return useListGroupsQuery({ eventId });
};

export default useLiveGroups;
