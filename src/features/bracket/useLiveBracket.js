import { useSelector } from 'react-redux';

import { useSocketRoom } from '../../services/socketHooks';
import { bracketApi, useGetBracketQuery } from './api';

// Bounds the staleness when the server cannot publish socket messages.
const POLLING_INTERVAL_MS = 30000;

/**
 * Queries one group's bracket (without `groupId`, the first) and keeps it current while mounted.
 * `useBracketUpdates` applies the room's messages.
 */
const useLiveBracket = ({ eventId, groupId }, options = {}) => {
  // The first group has one cache entry, whether or not the caller names it.
  const firstGroupId = useSelector(
    (state) => bracketApi.endpoints.getBracket.select({ eventId })(state).data?.groupId,
  );
  useSocketRoom(options.skip ? null : `event:${eventId}`);

  return useGetBracketQuery(
    groupId && groupId !== firstGroupId ? { eventId, groupId } : { eventId },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true, ...options },
  );
};

export default useLiveBracket;
