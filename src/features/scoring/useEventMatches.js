import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { findCachedBrackets } from '../bracket/api';
import useLiveBracket from '../bracket/useLiveBracket';
import { applyQueuedScores } from './queue/applyQueuedScores';
import { selectQueuedScores } from './queue/scoreQueueSlice';

const NO_GROUPS = [];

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
  const brackets = useSelector(
    (state) => groups.map((group) => findCachedBrackets(state, group.id)[0]?.bracket),
    shallowEqual,
  );

  const rows = useMemo(
    () =>
      brackets
        .flatMap((bracket, index) =>
          bracket ? listRows(applyQueuedScores(bracket, scores), groups[index]) : [],
        )
        .sort((first, second) => first.match.number - second.match.number),
    [brackets, groups, scores],
  );

  return { query, groups, rows, hasMissingGroups: brackets.includes(undefined) };
};

export default useEventMatches;
