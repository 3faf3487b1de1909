import { useSocketRoom } from '../../services/socketHooks';
import { useGetEventQuery } from './api';

/** Returns the event's query, and stays in its socket room while the user may join it. */
const useLiveEvent = (eventId) => {
  const query = useGetEventQuery({ eventId });
  useSocketRoom(query.currentData?.role === 'preview' ? null : `event:${eventId}`);
  return query;
};

export default useLiveEvent;
