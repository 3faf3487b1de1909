/** Returns the ID of the score's match, and those of the matches whose sides it decides. */
const listAffectedMatchIds = (score) =>
  [score, score.winnerTo, score.loserTo].filter(Boolean).map(({ matchId }) => matchId);

/**
 * Returns the scores that follow a blocking score on the same match, or whose sides come from one,
 * transitively.
 */
const findDependentScores = (scores, isBlocking) => {
  const blockedMatchIds = new Set();
  const dependentScores = new Set();
  for (const score of scores) {
    if (blockedMatchIds.has(score.matchId)) {
      dependentScores.add(score);
    }
    if (dependentScores.has(score) || isBlocking(score)) {
      listAffectedMatchIds(score).forEach((matchId) => blockedMatchIds.add(matchId));
    }
  }
  return dependentScores;
};

/**
 * Returns a Map from queued score ID to its status:
 * - 'conflict': the server refused it, and the organizer must decide;
 * - 'failing': the server has repeatedly failed on it, and it is still retried;
 * - 'held': it depends on a score with one of those statuses;
 * - 'queued': it is sent in its turn.
 */
export const getSyncStatuses = (scores) => {
  const heldScores = findDependentScores(scores, (score) => score.refusal || score.isFailing);
  const getStatus = (score) => {
    if (score.refusal) {
      return 'conflict';
    }
    if (heldScores.has(score)) {
      return 'held';
    }
    return score.isFailing ? 'failing' : 'queued';
  };
  return new Map(scores.map((score) => [score.id, getStatus(score)]));
};

/**
 * Returns the scores that may be sent now, in any order. A score waits for each earlier one that
 * decides its sides, that is of the same match, or whose sides it would change.
 */
export const listSendableScores = (scores) => {
  const heldScores = findDependentScores(scores, (score) => score.refusal);
  const earlierMatchIds = new Set();
  const earlierAffectedMatchIds = new Set();
  const sendableScores = [];

  for (const score of scores.filter((other) => !other.refusal && !heldScores.has(other))) {
    const affectedMatchIds = listAffectedMatchIds(score);
    const dependsOnEarlierScore = earlierAffectedMatchIds.has(score.matchId);
    const affectsEarlierScore = affectedMatchIds.some((matchId) => earlierMatchIds.has(matchId));
    if (!dependsOnEarlierScore && !affectsEarlierScore) {
      sendableScores.push(score);
    }
    earlierMatchIds.add(score.matchId);
    affectedMatchIds.forEach((matchId) => earlierAffectedMatchIds.add(matchId));
  }
  return sendableScores;
};
