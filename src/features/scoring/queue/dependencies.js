/** True when `earlier` is of the same match as `score`, or decides one of its sides. */
const decidesMatchOf = (earlier, { matchId }) =>
  earlier.matchId === matchId ||
  earlier.winnerTo?.matchId === matchId ||
  earlier.loserTo?.matchId === matchId;

/** The server judges a correction by the event's other results, so their order matters too. */
const mustPrecede = (earlier, score) =>
  decidesMatchOf(earlier, score) ||
  (earlier.eventId === score.eventId && (earlier.isCorrection || score.isCorrection));

/** Returns the scores that have `relation` to an earlier blocking score, transitively. */
const findDependentScores = (scores, isBlocking, relation) => {
  const blockers = [];
  const dependentScores = new Set();
  for (const score of scores) {
    if (blockers.some((blocker) => relation(blocker, score))) {
      dependentScores.add(score);
    }
    if (dependentScores.has(score) || isBlocking(score)) {
      blockers.push(score);
    }
  }
  return dependentScores;
};

/**
 * Returns the scores, in order, that wait neither for the organizer's decision on a refusal nor
 * for an earlier score that `isDeferred`.
 */
export const listSendableScores = (scores, isDeferred = () => false) => {
  const heldScores = findDependentScores(scores, (score) => score.refusal, decidesMatchOf);
  const activeScores = scores.filter((score) => !score.refusal && !heldScores.has(score));
  const waitingScores = findDependentScores(activeScores, isDeferred, mustPrecede);
  return activeScores.filter((score) => !waitingScores.has(score));
};

/**
 * Returns a Map from queued score ID to its status:
 * - 'conflict': the server refused it, and the organizer must decide;
 * - 'failing': the server has repeatedly failed on it, and it is still retried;
 * - 'held': it depends on a score with one of those statuses;
 * - 'queued': it is sent in its turn.
 */
export const getSyncStatuses = (scores) => {
  const sendableScores = new Set(listSendableScores(scores, (score) => score.isFailing));
  const getStatus = (score) => {
    if (score.refusal) {
      return 'conflict';
    }
    if (!sendableScores.has(score)) {
      return 'held';
    }
    return score.isFailing ? 'failing' : 'queued';
  };
  return new Map(scores.map((score) => [score.id, getStatus(score)]));
};
