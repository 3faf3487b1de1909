import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

export const listEventTags = (eventId) => [
  { type: 'Event', id: eventId },
  { type: 'Dashboard', id: eventId },
  'EventList',
];

const changesEvent = { invalidatesTags: (result, error, { eventId }) => listEventTags(eventId) };
const changesEventLists = { invalidatesTags: ['EventList'] };
const changesTemplates = { invalidatesTags: ['Template'] };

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
    createEvent: changesEventLists,
    updateEvent: changesEvent,
    publishEvent: changesEvent,
    cancelEvent: changesEvent,
    completeEvent: changesEvent,
    stopSeries: changesEvent,
    deleteEvent: changesEventLists,
    addOrganizer: changesEvent,
    removeOrganizer: changesEvent,
    acceptOrganizerInvitation: changesEventLists,
    listTemplates: { providesTags: ['Template'] },
    createTemplate: changesTemplates,
    deleteTemplate: changesTemplates,
  },
});

export const eventList = createPagedList('listEvents', { providesTags: ['EventList'] });
export const myEventList = createPagedList('listMyEvents', { providesTags: ['EventList'] });
