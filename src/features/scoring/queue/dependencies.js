/**
 * Returns a Map from queued score ID to its status:
 * - 'conflict': the server refused it, and the organizer must decide;
 * - 'held': it follows a conflict on the same match, or its sides come from one, transitively;
 * - 'queued': it can be sent.
 */
export const getSyncStatuses = (scores) => {
  const blockedMatchIds = new Set();
  const statuses = new Map();
  for (const score of scores) {
    const waitingStatus = blockedMatchIds.has(score.matchId) ? 'held' : 'queued';
    const status = score.refusal ? 'conflict' : waitingStatus;
    statuses.set(score.id, status);
    if (status !== 'queued') {
      [score, score.winnerTo, score.loserTo]
        .filter(Boolean)
        .forEach(({ matchId }) => blockedMatchIds.add(matchId));
    }
  }
  return statuses;
};

export const findNextScore = (scores) => {
  const statuses = getSyncStatuses(scores);
  return scores.find((score) => statuses.get(score.id) === 'queued');
};
