import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';
import { listEntryTags, receiveEntry } from './api';

const REFETCH_DELAY_MS = 400;

/** A query that is in flight ignores an invalidation, and its response may predate the change. */
const invalidateAfterRunningQueries = (eventId, tags) => async (dispatch) => {
  const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
  await Promise.all(runningQueries.filter((query) => query.arg?.eventId === eventId));
  dispatch(baseApi.util.invalidateTags(tags));
};

/** Returns a function that merges a burst of invalidations for one event into one refetch. */
const useDelayedInvalidation = (listTags) => {
  const dispatch = useDispatch();
  const timersRef = useRef(new Map());

  useEffect(() => {
    const timers = timersRef.current;
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);

  return ({ eventId }) => {
    const timers = timersRef.current;
    const invalidateTags = async () => {
      await dispatch(invalidateAfterRunningQueries(eventId, listTags(eventId)));
      timers.delete(eventId);
    };
    if (!timers.has(eventId)) {
      timers.set(eventId, setTimeout(invalidateTags, REFETCH_DELAY_MS));
    }
  };
};

/** Keeps the cached entries, teams and dashboards current from socket messages. */
const useEntryUpdates = () => {
  const dispatch = useDispatch();
  const refetchEntries = useDelayedInvalidation(listEntryTags);
  const refetchDashboard = useDelayedInvalidation((id) => [{ type: 'Dashboard', id }]);

  useSocketEvent('entry:updated', (entry) => {
    dispatch(receiveEntry(entry));
    refetchEntries(entry);
  });
  useSocketEvent('counters:updated', refetchEntries);
  useSocketEvent('event:updated', refetchEntries);
  useSocketEvent('groups:updated', refetchDashboard);
  useSocketEvent('bracket:reset', refetchDashboard);
  useSocketEvent('match:updated', refetchDashboard);
};

export default useEntryUpdates;
