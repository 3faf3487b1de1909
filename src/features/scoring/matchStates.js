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
