import { useSocketEvent } from '../../services/socketHooks';
import { useListTicketsQuery } from './api';

/** Keeps every ticket in the persisted cache, so that it opens offline without a prior visit. */
const useTicketSync = () => {
  const { refetch } = useListTicketsQuery();
  useSocketEvent('event:updated', () => refetch());
};

export default useTicketSync;
