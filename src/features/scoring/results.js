// A result is `{scoreA, scoreB, forfeitSide}`. A forfeit has no scores.

export const SIDES = ['A', 'B'];

export const getOppositeSide = (side) => (side === 'A' ? 'B' : 'A');

export const pickResult = ({ scoreA = null, scoreB = null, forfeitSide = null }) => ({
  scoreA,
  scoreB,
  forfeitSide,
});

export const hasResult = ({ scoreA, forfeitSide }) => scoreA !== null || forfeitSide !== null;

export const hasForfeited = ({ forfeitSide }, side) =>
  forfeitSide === side || forfeitSide === 'both';

export const isSameResult = (first, second) =>
  first.scoreA === second.scoreA &&
  first.scoreB === second.scoreB &&
  first.forfeitSide === second.forfeitSide;

export const hasSameSides = (first, second) =>
  first.sideA === second.sideA && first.sideB === second.sideB;

/** Returns the request fields that make the server refuse a write once `match` has changed. */
export const getMatchPrecondition = ({ version, sideA, sideB }) => ({
  version,
  expectedSideA: sideA,
  expectedSideB: sideB,
});

export const hasBothSides = (match) => match.sideA !== null && match.sideB !== null;

export const isPlayable = (match) =>
  hasBothSides(match) && (match.status === 'scheduled' || match.status === 'live');

/** Returns 'A', 'B', 'draw', or null when both sides forfeit. */
export const getWinner = ({ scoreA, scoreB, forfeitSide }) => {
  if (forfeitSide) {
    return forfeitSide === 'both' ? null : getOppositeSide(forfeitSide);
  }
  if (scoreA === scoreB) {
    return 'draw';
  }
  return scoreA > scoreB ? 'A' : 'B';
};

export const getRequiredWins = (bestOf) => Math.floor(bestOf / 2) + 1;

/**
 * Returns whether the server would accept the scores for the match. The check is repeated on the
 * phone because an offline score advances its winner long before the server sees it.
 */
export const isPossibleScore = ({ scoreA, scoreB }, { bestOf, allowsDraw }) => {
  if (scoreA === scoreB) {
    return allowsDraw && (!bestOf || scoreA + scoreB === bestOf);
  }
  return (
    !bestOf || (Math.max(scoreA, scoreB) === getRequiredWins(bestOf) && scoreA + scoreB <= bestOf)
  );
};
