import { createContext, useContext, useMemo } from 'react';

import useCurrentUser from '../auth/useCurrentUser';

const BracketContext = createContext(null);

/** Returns `{bracket, competitorsById, matchesById, ownEntryId, onSelectMatch}`. */
export const useBracket = () => useContext(BracketContext);

/** `onSelectMatch(matchId)` must keep its identity, because match cards are memoized on it. */
export const BracketProvider = ({ bracket, onSelectMatch, children }) => {
  const userId = useCurrentUser().id;
  const value = useMemo(
    () => ({
      bracket,
      competitorsById: new Map(
        bracket.competitors.map((competitor) => [competitor.entryId, competitor]),
      ),
      matchesById: new Map(bracket.matches.map((match) => [match.id, match])),
      ownEntryId: bracket.competitors.find(({ userIds }) => userIds.includes(userId))?.entryId,
      onSelectMatch,
    }),
    [bracket, onSelectMatch, userId],
  );

  return <BracketContext value={value}>{children}</BracketContext>;
};
