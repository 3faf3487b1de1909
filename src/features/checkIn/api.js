import { generatedApi } from '../../api/generated/endpoints';
import { ENTRY_WRITE } from '../entries/api';

export const {
  useCheckInEntrantMutation,
  useCheckInOnlineMutation,
  useListTicketsQuery,
  useUndoCheckInMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listTickets: { providesTags: ['Ticket', 'EventList'] },
    checkInEntrant: ENTRY_WRITE,
    checkInOnline: ENTRY_WRITE,
    undoCheckIn: ENTRY_WRITE,
  },
});
