import { includesSearchText } from '../../utils/searchText';
import { hasResult, isPlayable } from './results';

/** The tabs of the Matches screen. A disputed match is also ready or live. */
export const MATCH_STATE_FILTERS = {
  ready: (match) => isPlayable(match) && match.status === 'scheduled',
  live: (match) => isPlayable(match) && match.status === 'live',
  disputed: (match) => isPlayable(match) && Boolean(match.report?.isDisputed),
  done: (match) => !match.isBye && hasResult(match),
};

export const filterRowsByName = (rows, searchText) =>
  searchText.trim()
    ? rows.filter(({ competitorA, competitorB }) =>
        [competitorA, competitorB].some((competitor) =>
          includesSearchText(competitor?.displayName ?? '', searchText),
        ),
      )
    : rows;

/** Returns the `reason` why the tab `state` is empty, and the `groupId` that blocks play, if any. */
export const describeEmptyList = (event, brackets, state) => {
  if (!brackets.some(({ groupId }) => groupId)) {
    return { reason: 'notGenerated' };
  }
  if (state === 'done') {
    return { reason: state };
  }
  if (event?.status === 'completed') {
    return { reason: 'completed' };
  }
  const blockedBracket = brackets.find(
    ({ progress }) => progress.qualificationTie || progress.canPairNextRound,
  );
  if (!blockedBracket) {
    return { reason: state };
  }
  const { progress, groupId } = blockedBracket;
  return { reason: progress.qualificationTie ? 'tie' : 'roundFinished', groupId };
};
