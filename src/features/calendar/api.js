import { createPagedList } from '../../api/pagedList';

export { useCreateCalendarLinkMutation } from '../../api/generated/endpoints';

// Applying, withdrawing and editing an event invalidate EventList.
export const calendarEventList = createPagedList('listCalendarEvents', {
  providesTags: ['Calendar', 'EventList'],
});
