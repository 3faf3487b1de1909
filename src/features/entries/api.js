import { createResponseHandler } from '../../api/createResponseHandler';
import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';
import { selectCurrentUserId } from '../../store/sessionSlice';

const MAX_PAGE_SIZE = 200;

export const listEntryTags = (eventId) => [
  { type: 'Entry', id: eventId },
  { type: 'Dashboard', id: eventId },
];

const listOwnEntryTags = (eventId) => [
  { type: 'Event', id: eventId },
  'EventList',
  'Ticket',
  'Calendar',
];

export const provideEntryTag = (result, error, { eventId }) => [{ type: 'Entry', id: eventId }];

export const entryList = createPagedList('listEntries', { providesTags: provideEntryTag });
export const blockList = createPagedList('listBlocks', { providesTags: ['Block'] });

const getAllEntriesArgs = (eventId) => ({ eventId, limit: MAX_PAGE_SIZE });

/** Loads every entry of the event, so that filtering and search also work offline. */
export const useAllEntries = (eventId) =>
  entryList.useList(getAllEntriesArgs(eventId), { shouldLoadAll: true });

const patchOwnEntry = (entry) =>
  generatedApi.util.updateQueryData('getEvent', { eventId: entry.eventId }, (event) => {
    const { id, status, checkedIn, teamId } = entry;
    if (status !== 'withdrawn') {
      event.myEntry = { id, status, checkedIn, teamId };
    } else if (event.myEntry?.id === id) {
      event.myEntry = null;
    }
  });

/** Writes a changed entry to the cache, ahead of the refetch that follows every change. */
export const receiveEntry = (entry) => (dispatch, getState) => {
  dispatch(
    entryList.updatePages(getAllEntriesArgs(entry.eventId), (pages) => {
      const cachedEntry = pages.flatMap((page) => page.items).find(({ id }) => id === entry.id);
      if (cachedEntry) {
        Object.assign(cachedEntry, entry);
      }
    }),
  );
  if (entry.userId === selectCurrentUserId(getState())) {
    dispatch(patchOwnEntry(entry));
    dispatch(generatedApi.util.invalidateTags(listOwnEntryTags(entry.eventId)));
  }
};

/** Options of a mutation that responds with one entry. */
export const ENTRY_WRITE = {
  onQueryStarted: createResponseHandler((entry, { dispatch }) => dispatch(receiveEntry(entry))),
  invalidatesTags: (entry) => (entry ? listEntryTags(entry.eventId) : []),
};

/** Options of a mutation that changes several entries of the event `eventId`. */
export const ENTRY_LIST_WRITE = {
  invalidatesTags: (result, error, { eventId }) =>
    error ? [] : [...listEntryTags(eventId), { type: 'Event', id: eventId }],
};

export const {
  useAddGuestsMutation,
  useApplyToEventMutation,
  useCreateBlockMutation,
  useCreateEntriesExportMutation,
  useDecideEntriesMutation,
  useDeleteBlockMutation,
  useGetParticipationQuery,
  useUpdateEntryMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getParticipation: { providesTags: provideEntryTag },
    applyToEvent: ENTRY_WRITE,
    updateEntry: ENTRY_WRITE,
    decideEntries: ENTRY_LIST_WRITE,
    addGuests: ENTRY_LIST_WRITE,
    createBlock: { invalidatesTags: ['Block'] },
    deleteBlock: { invalidatesTags: ['Block'] },
  },
});
