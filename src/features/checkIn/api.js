import { generatedApi } from '../../api/generated/endpoints';
import { ENTRY_RESPONSE } from '../entries/api';

export const {
  useCheckInEntrantMutation,
  useCheckInOnlineMutation,
  useListTicketsQuery,
  useUndoCheckInMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listTickets: { providesTags: ['Ticket', 'EventList'] },
    checkInEntrant: ENTRY_RESPONSE,
    checkInOnline: ENTRY_RESPONSE,
    undoCheckIn: ENTRY_RESPONSE,
  },
});
