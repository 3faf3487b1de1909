import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

export const listEventTags = (eventId) => [
  { type: 'Event', id: eventId },
  { type: 'Dashboard', id: eventId },
  'EventList',
];

const EVENT_WRITE = { invalidatesTags: (result, error, { eventId }) => listEventTags(eventId) };
const EVENT_LIST_WRITE = { invalidatesTags: ['EventList'] };
const TEMPLATE_WRITE = { invalidatesTags: ['Template'] };

export const {
  useAcceptOrganizerInvitationMutation,
  useAddOrganizerMutation,
  useCancelEventMutation,
  useCompleteEventMutation,
  useCreateEventMutation,
  useCreateOrganizerInvitationMutation,
  useCreateTemplateMutation,
  useDeleteEventMutation,
  useDeleteTemplateMutation,
  useGetCatalogQuery,
  useGetEventCountsQuery,
  useGetEventQuery,
  useGetTemplateQuery,
  useLazyGetEventQuery,
  useListTemplatesQuery,
  usePublishEventMutation,
  useRemoveOrganizerMutation,
  useStopSeriesMutation,
  useUpdateEventMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getEvent: { providesTags: (result, error, { eventId }) => [{ type: 'Event', id: eventId }] },
    getEventCounts: { providesTags: ['EventList'] },
    createEvent: EVENT_LIST_WRITE,
    updateEvent: EVENT_WRITE,
    publishEvent: EVENT_WRITE,
    cancelEvent: EVENT_WRITE,
    completeEvent: EVENT_WRITE,
    stopSeries: EVENT_WRITE,
    deleteEvent: EVENT_LIST_WRITE,
    addOrganizer: EVENT_WRITE,
    removeOrganizer: EVENT_WRITE,
    acceptOrganizerInvitation: EVENT_LIST_WRITE,
    listTemplates: { providesTags: ['Template'] },
    createTemplate: TEMPLATE_WRITE,
    deleteTemplate: TEMPLATE_WRITE,
  },
});

export const eventList = createPagedList('listEvents', { providesTags: ['EventList'] });
export const myEventList = createPagedList('listMyEvents', { providesTags: ['EventList'] });
