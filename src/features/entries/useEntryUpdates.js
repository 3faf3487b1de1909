import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';
import { listEntryTags, receiveEntry } from './api';

const REFETCH_DELAY_MS = 400;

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
    const invalidateTags = () => {
      timers.delete(eventId);
      dispatch(baseApi.util.invalidateTags(listTags(eventId)));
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
