import { useDispatch } from 'react-redux';

import { useSocketEvent } from '../services/socketHooks';
import { baseApi } from './baseApi';

/**
 * Invalidates `listTags(payload)` at each socket message `eventName`. A query's `refetch` is no
 * substitute: it joins a running request, whose response can predate the message.
 */
const useSocketInvalidation = (eventName, listTags) => {
  const dispatch = useDispatch();
  useSocketEvent(eventName, (payload) => dispatch(baseApi.util.invalidateTags(listTags(payload))));
};

export default useSocketInvalidation;
