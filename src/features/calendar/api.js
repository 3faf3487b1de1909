import { createPagedList } from '../../api/pagedList';

export { useCreateCalendarLinkMutation } from '../../api/generated/endpoints';

// Applying, withdrawing and editing an event invalidate EventList.
export const calendarEventList = createPagedList('listCalendarEvents', {
  providesTags: ['Calendar', 'EventList'],
  // The current month keeps its cache key when the month changes, so it still opens offline.
  serializeQueryArgs: ({ queryArgs }) => ({
    from: queryArgs.isCurrentMonth ? 'now' : queryArgs.minEndAt,
  }),
});
