import { useLayoutEffect, useMemo, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { applyQueuedScores } from './queue/applyQueuedScores';
import { selectQueuedScores } from './queue/scoreQueueSlice';

/** Replaces each match of `bracket` with its equal from `previousBracket`, if there is one. */
const reuseEqualMatches = (bracket, previousBracket) => ({
  ...bracket,
  matches: bracket.matches.map((match, index) => {
    const previousMatch = previousBracket?.matches[index];
    return shallowEqual(match, previousMatch) ? previousMatch : match;
  }),
});

/**
 * Returns the server's `bracket` with this phone's unsent results applied. A match keeps its
 * identity across renders until its content changes, so memoized match cards do not re-render.
 */
const useProvisionalBracket = (bracket) => {
  const scores = useSelector(selectQueuedScores);
  const previousBracketRef = useRef();

  const provisionalBracket = useMemo(() => {
    const result = bracket && applyQueuedScores(bracket, scores);
    return result === bracket ? bracket : reuseEqualMatches(result, previousBracketRef.current);
  }, [bracket, scores]);

  useLayoutEffect(() => {
    previousBracketRef.current = provisionalBracket;
  });

  return provisionalBracket;
};

export default useProvisionalBracket;
