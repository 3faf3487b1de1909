import { generatedApi } from '../../api/generated/endpoints';
import { ENTRY_LIST_WRITE, ENTRY_WRITE, listEntryTags, provideEntryTag } from '../entries/api';

export const {
  useClearEntryTeamMutation,
  useCreateTeamMutation,
  useListTeamsQuery,
  useRenameTeamMutation,
  useSetEntryTeamMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listTeams: { providesTags: provideEntryTag },
    createTeam: ENTRY_LIST_WRITE,
    renameTeam: { invalidatesTags: (team) => (team ? listEntryTags(team.eventId) : []) },
    setEntryTeam: ENTRY_WRITE,
    clearEntryTeam: ENTRY_WRITE,
  },
});
