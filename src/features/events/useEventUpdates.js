import { useDispatch } from 'react-redux';

import { generatedApi } from '../../api/generated/endpoints';
import useSocketInvalidation from '../../api/useSocketInvalidation';
import { useSocketEvent } from '../../services/socketHooks';
import { eventList, listEventTags, myEventList } from './api';
import { isEventOrganizer } from './eventRules';

const { endpoints, util } = generatedApi;

const applyCounters = (event, { approved, pending }) => {
  event.approvedCount = approved;
  if (isEventOrganizer(event)) {
    event.pendingCount = pending;
  }
};

const patchCachedCounters = (counters) => (dispatch, getState) => {
  const { eventId } = counters;
  const patchPages = (pages) =>
    pages
      .flatMap((page) => page.items)
      .filter((event) => event.id === eventId)
      .forEach((event) => applyCounters(event, counters));

  dispatch(
    util.updateQueryData('getEvent', { eventId }, (event) => applyCounters(event, counters)),
  );
  // A running request would replace the patch with counters that can be older.
  if (endpoints.getEvent.select({ eventId })(getState()).isLoading) {
    dispatch(util.invalidateTags([{ type: 'Event', id: eventId }]));
  }
  for (const list of [eventList, myEventList]) {
    for (const args of util.selectCachedArgsForQuery(getState(), list.endpoint.name)) {
      dispatch(list.updatePages(args, patchPages));
    }
  }
};

/** Keeps the cached events current from socket messages. */
const useEventUpdates = () => {
  const dispatch = useDispatch();
  useSocketInvalidation('event:updated', ({ eventId }) => listEventTags(eventId));
  useSocketEvent('counters:updated', (counters) => dispatch(patchCachedCounters(counters)));
};

export default useEventUpdates;
