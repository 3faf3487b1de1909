import { createResponseHandler } from '../../api/createResponseHandler';
import { generatedApi } from '../../api/generated/endpoints';
import { moveMember } from './groupRows';

const getEventTags = (eventId, types) => types.map((type) => ({ type, id: eventId }));

const invalidateOnSuccess =
  (types) =>
  (result, error, { eventId }) =>
    error ? [] : [...getEventTags(eventId, types), 'NextMatch'];

/** A change to the groups also discards an unplayed bracket, which reopens applications. */
const DEPENDENT_TYPES = ['Bracket', 'MatchList', 'Dashboard', 'Event'];

const updateGroups = (eventId, recipe) =>
  generatedApi.util.updateQueryData('listGroups', { eventId }, recipe);

const GROUPS_WRITE = {
  invalidatesTags: invalidateOnSuccess(DEPENDENT_TYPES),
  onQueryStarted: createResponseHandler((groups, { dispatch }, { eventId }) =>
    dispatch(updateGroups(eventId, () => groups)),
  ),
};

const BRACKET_WRITE = { invalidatesTags: invalidateOnSuccess([...DEPENDENT_TYPES, 'Group']) };

export const {
  useDeleteGroupsMutation,
  useDiscardBracketMutation,
  useGenerateBracketMutation,
  useListGroupsQuery,
  useMoveGroupMemberMutation,
  useSplitGroupsMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listGroups: {
      providesTags: (groups, error, { eventId }) => getEventTags(eventId, ['Group', 'Entry']),
    },
    splitGroups: GROUPS_WRITE,
    deleteGroups: GROUPS_WRITE,
    moveGroupMember: {
      ...BRACKET_WRITE,
      // The row moves at once, and moves back if the server refuses.
      onQueryStarted: ({ eventId, entryId, body }, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
          updateGroups(eventId, (groups) => moveMember(groups, entryId, body)),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
    generateBracket: BRACKET_WRITE,
    discardBracket: BRACKET_WRITE,
  },
});
