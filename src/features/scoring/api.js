import { createResponseHandler } from '../../api/createResponseHandler';
import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';
import { applyBracketUpdate, bracketApi, findCachedBrackets } from '../bracket/api';

/** Options of a mutation that responds with the match and its bracket `update`. */
const MATCH_WRITE = {
  onQueryStarted: createResponseHandler(({ update }, { dispatch }) => {
    if (update) {
      dispatch(applyBracketUpdate(update));
    }
  }),
  invalidatesTags: (match) =>
    match
      ? [{ type: 'ScoreLog', id: match.id }, { type: 'MatchList', id: match.eventId }, 'NextMatch']
      : [],
};

const BRACKET_WRITE = {
  invalidatesTags: (result, error, { eventId }) =>
    error ? [] : ['Bracket', 'MatchList'].map((type) => ({ type, id: eventId })),
};

export const scoringApi = generatedApi.enhanceEndpoints({
  endpoints: {
    saveMatchResult: { invalidatesTags: MATCH_WRITE.invalidatesTags },
    clearMatchResult: MATCH_WRITE,
    startMatch: MATCH_WRITE,
    stopMatch: MATCH_WRITE,
    scheduleMatch: MATCH_WRITE,
    reportMatchResult: MATCH_WRITE,
    confirmMatchReport: MATCH_WRITE,
    disputeMatchReport: MATCH_WRITE,
    scheduleRound: BRACKET_WRITE,
    updateCompetitor: BRACKET_WRITE,
  },
});

export const {
  useClearMatchResultMutation,
  useConfirmMatchReportMutation,
  useDisputeMatchReportMutation,
  useReportMatchResultMutation,
  useScheduleMatchMutation,
  useScheduleRoundMutation,
  useStartMatchMutation,
  useStopMatchMutation,
  useUpdateCompetitorMutation,
} = scoringApi;

export const matchLog = createPagedList('listMatchLog', {
  providesTags: (result, error, { matchId }) => [{ type: 'ScoreLog', id: matchId }],
});

/**
 * Brings the cached brackets up to the saved `match`, by its `update` or else by a refetch.
 * Resolves to false if one is still older.
 */
export const refreshStaleBrackets = (match) => async (dispatch, getState) => {
  const findStaleEntries = () =>
    findCachedBrackets(getState(), match.groupId).filter(({ bracket }) =>
      bracket.matches.some(({ id, version }) => id === match.id && version < match.version),
    );

  if (match.update) {
    dispatch(applyBracketUpdate(match.update));
  }
  await Promise.all(
    findStaleEntries().map(({ args }) =>
      dispatch(
        bracketApi.endpoints.getBracket.initiate(args, { subscribe: false, forceRefetch: true }),
      ),
    ),
  );
  return findStaleEntries().length === 0;
};
