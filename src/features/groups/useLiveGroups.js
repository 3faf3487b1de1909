import { useSocketEvent, useSocketRoom } from '../../services/socketHooks';
import { useListGroupsQuery } from './api';

/** Queries the event's groups and refetches when they or the bracket are replaced. */
const useLiveGroups = (eventId) => {
  const query = useListGroupsQuery({ eventId });

  const refetchGroups = (payload) => {
    if (payload.eventId === eventId) {
      query.refetch();
    }
  };

  useSocketRoom(`event:${eventId}`);
  useSocketEvent('groups:updated', refetchGroups);
  useSocketEvent('bracket:reset', refetchGroups);

  return query;
};

export default useLiveGroups;
