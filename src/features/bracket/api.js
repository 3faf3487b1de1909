import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { generatedApi } from '../../api/generated/endpoints';

const ROUND_WRITE = {
  invalidatesTags: (bracket, error, { eventId }) =>
    error ? [] : ['NextMatch', ...['Bracket', 'MatchList'].map((type) => ({ type, id: eventId }))],
};

export const bracketApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getBracket: {
      providesTags: (bracket, error, { eventId }) =>
        [eventId, bracket?.groupId].filter(Boolean).map((id) => ({ type: 'Bracket', id })),
      // A response can arrive after a socket message with a later revision.
      merge: (cached, received) =>
        received.groupId === cached.groupId && received.revision < cached.revision
          ? cached
          : copyWithStructuralSharing(original(cached), received),
    },
    getNextMatches: { providesTags: ['NextMatch', 'EventList'] },
    // Placings exist only while the event is completed, so they follow the event's status.
    listPlacings: {
      providesTags: (placings, error, { eventId }) =>
        ['Event', 'Bracket'].map((type) => ({ type, id: eventId })),
    },
    pairNextRound: ROUND_WRITE,
    resolveQualificationTie: ROUND_WRITE,
  },
});

export const {
  useCreateResultsExportMutation,
  useGetBracketQuery,
  useGetNextMatchesQuery,
  useListPlacingsQuery,
  usePairNextRoundMutation,
  useResolveQualificationTieMutation,
} = bracketApi;

/** Returns `[{args, bracket}]` for every cache entry that has data. */
export const listCachedBrackets = (state) =>
  bracketApi.util
    .selectCachedArgsForQuery(state, 'getBracket')
    .map((args) => ({ args, bracket: bracketApi.endpoints.getBracket.select(args)(state).data }))
    .filter(({ bracket }) => bracket);

/** Returns the cache entries of `groupId`, which may also be cached as the default group. */
export const findCachedBrackets = (state, groupId) =>
  listCachedBrackets(state).filter(({ bracket }) => bracket.groupId === groupId);

const upsertRows = (rows, changedRows, keyName) => {
  const indexesByKey = new Map(original(rows).map((row, index) => [row[keyName], index]));
  for (const row of changedRows) {
    rows[indexesByKey.get(row[keyName]) ?? rows.length] = row;
  }
};

const patchBracket = (args, update) =>
  bracketApi.util.updateQueryData('getBracket', args, (bracket) => {
    upsertRows(bracket.matches, update.matches, 'id');
    upsertRows(bracket.standings, update.standings, 'entryId');
    upsertRows(bracket.competitors, update.competitors, 'entryId');
    bracket.progress = update.progress;
    bracket.revision = update.revision;
  });

/** Refetches the brackets of an event, or one group's. */
export const invalidateBrackets = (eventOrGroupId) =>
  bracketApi.util.invalidateTags([{ type: 'Bracket', id: eventOrGroupId }]);

/** Applies a `match:updated` payload to the cache, or refetches when a revision was missed. */
export const applyBracketUpdate = (update) => (dispatch, getState) => {
  const entries = findCachedBrackets(getState(), update.groupId);
  entries
    .filter(({ bracket }) => bracket.revision === update.revision - 1)
    .forEach(({ args }) => dispatch(patchBracket(args, update)));

  // Without an entry, the first request may be in flight with an older revision.
  const hasGap = entries.some(({ bracket }) => bracket.revision < update.revision - 1);
  if (hasGap || entries.length === 0) {
    dispatch(invalidateBrackets(update.groupId));
  }

  // A change to a finished group can complete or reopen the event, and reorder its placings.
  if (update.progress.isFinished || entries.some(({ bracket }) => bracket.progress.isFinished)) {
    dispatch(bracketApi.util.invalidateTags([{ type: 'Event', id: update.eventId }]));
  }
};
