import { generatedApi } from '../../api/generated/endpoints';
import { ENTRIES_CHANGE, ENTRY_RESPONSE, listEntryTags, provideEntryTag } from '../entries/api';

export const {
  useClearEntryTeamMutation,
  useCreateTeamMutation,
  useListTeamsQuery,
  useRenameTeamMutation,
  useSetEntryTeamMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listTeams: { providesTags: provideEntryTag },
    createTeam: ENTRIES_CHANGE,
    renameTeam: { invalidatesTags: (team) => (team ? listEntryTags(team.eventId) : []) },
    setEntryTeam: ENTRY_RESPONSE,
    clearEntryTeam: ENTRY_RESPONSE,
  },
});
