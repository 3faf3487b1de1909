import { getOppositeSide, getWinner, hasResult, hasSameSides, SIDES } from '../results';
import { getSyncStatuses } from './dependencies';

/** Returns `[{matchId, field, entryId, isVoid}]`: the later sides that `winner` decides. */
const listAdvancements = (match, winner) =>
  [
    [match.winnerTo, winner],
    [match.loserTo, getOppositeSide(winner)],
  ]
    .filter(([destination]) => destination)
    .map(([{ matchId, side, ifWinner }, sourceSide]) => {
      // A grand final's reset is played only when the side `ifWinner` wins.
      const isVoid = Boolean(ifWinner) && ifWinner !== winner;
      const advances = SIDES.includes(winner) && !isVoid;
      const entryId = advances ? match[`side${sourceSide}`] : null;
      return { matchId, field: `side${side}`, entryId, isVoid };
    });

/** Writes the result of `score` and its advancements into `matchesById`, if they are safe. */
const applyScore = (matchesById, score) => {
  const match = matchesById.get(score.matchId);
  const winner = getWinner(score.result);
  const advancements = listAdvancements(match, winner).filter(
    ({ matchId, field, entryId, isVoid }) =>
      matchesById.has(matchId) && (isVoid || matchesById.get(matchId)[field] !== entryId),
  );
  const clearsLaterMatch = advancements.some(({ matchId }) => hasResult(matchesById.get(matchId)));
  if (clearsLaterMatch || !hasSameSides(match, score)) {
    return;
  }

  matchesById.set(match.id, { ...match, ...score.result, winner, status: 'done', report: null });
  for (const { matchId, field, entryId, isVoid } of advancements) {
    const status = isVoid ? 'void' : 'scheduled';
    matchesById.set(matchId, { ...matchesById.get(matchId), [field]: entryId, status });
  }
};

/**
 * Returns `bracket` with the queued `scores` applied in order. A refused score, and a correction
 * that would clear a later match, only mark their match. Untouched matches keep their identity.
 */
export const applyQueuedScores = (bracket, scores) => {
  const bracketScores = scores.filter((score) => score.groupId === bracket.groupId);
  if (bracketScores.length === 0) {
    return bracket;
  }

  const statuses = getSyncStatuses(bracketScores);
  const matchesById = new Map(bracket.matches.map((match) => [match.id, match]));
  for (const score of bracketScores.filter(({ matchId }) => matchesById.has(matchId))) {
    if (!score.refusal) {
      applyScore(matchesById, score);
    }
    const match = matchesById.get(score.matchId);
    if (match.syncStatus !== 'conflict') {
      matchesById.set(match.id, { ...match, syncStatus: statuses.get(score.id) });
    }
  }
  return { ...bracket, matches: [...matchesById.values()] };
};
