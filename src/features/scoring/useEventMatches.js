import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { listCachedBrackets } from '../bracket/api';
import useLiveBracket from '../bracket/useLiveBracket';
import { applyQueuedScores } from './queue/applyQueuedScores';
import { selectQueuedScores } from './queue/scoreQueueSlice';

const NO_GROUPS = [];

/** Returns the cached bracket of each of `groups`, or undefined where there is none. */
const selectGroupBrackets = (state, groups) => {
  const entries = listCachedBrackets(state);
  return groups.map(({ id }) => entries.find(({ bracket }) => bracket.groupId === id)?.bracket);
};

const listRows = (bracket, group) => {
  const competitorsById = new Map(
    bracket.competitors.map((competitor) => [competitor.entryId, competitor]),
  );
  return bracket.matches.map((match) => ({
    id: match.id,
    match,
    group,
    competitors: bracket.competitors,
    competitorA: competitorsById.get(match.sideA),
    competitorB: competitorsById.get(match.sideB),
  }));
};

/**
 * Lists the provisional matches of every cached group of an event, in playing order.
 * `EventBracketsSync` must be mounted to fetch the groups after the first.
 */
const useEventMatches = (eventId) => {
  const query = useLiveBracket({ eventId });
  const groups = query.currentData?.groups ?? NO_GROUPS;
  const scores = useSelector(selectQueuedScores);
  const brackets = useSelector((state) => selectGroupBrackets(state, groups), shallowEqual);

  const rows = useMemo(
    () =>
      brackets
        .flatMap((bracket, index) =>
          bracket ? listRows(applyQueuedScores(bracket, scores), groups[index]) : [],
        )
        .sort((first, second) => first.match.number - second.match.number),
    [brackets, groups, scores],
  );

  return {
    query,
    brackets: brackets.filter(Boolean),
    rows,
    hasMissingGroups: brackets.includes(undefined),
  };
};

export default useEventMatches;
