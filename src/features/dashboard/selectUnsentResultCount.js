import { findCachedBrackets } from '../bracket/api';
import { applyQueuedScores } from '../scoring/queue/applyQueuedScores';
import { selectQueuedScores } from '../scoring/queue/scoreQueueSlice';

const countFinishedMatches = ({ matches }) =>
  matches.filter((match) => match.status === 'done').length;

/** Counts the matches of `eventId` that only a queued score finishes. A correction adds none. */
const selectUnsentResultCount = (state, eventId) => {
  const scores = selectQueuedScores(state).filter((score) => score.eventId === eventId);
  const groupIds = [...new Set(scores.map((score) => score.groupId))];

  return groupIds
    .map((groupId) => findCachedBrackets(state, groupId)[0]?.bracket)
    .filter(Boolean)
    .map(
      (bracket) =>
        countFinishedMatches(applyQueuedScores(bracket, scores)) - countFinishedMatches(bracket),
    )
    .reduce((total, count) => total + count, 0);
};

export default selectUnsentResultCount;
