import { selectCurrentUserId } from '../../../store/sessionSlice';
import { createUuid } from '../../../utils/uuid';
import { hasResult, hasSameSides, pickResult } from '../results';
import { queueStored } from './scoreQueueSlice';

// The queue bypasses redux-persist, whose writes are deferred and cannot be awaited one by one.
const getStorageKey = (userId) => `scoreQueue:v1:${userId}`;

let lastUpdate = Promise.resolve();

/**
 * Applies `transformScores` to the stored queue of `userId` (default: the current user). Updates
 * run one at a time, and the store changes only after the storage has. Rejects if the write fails.
 */
const updateQueue =
  (transformScores, userId) =>
  (dispatch, getState, { services: { storage } }) => {
    const ownerId = userId ?? selectCurrentUserId(getState());
    const storageKey = getStorageKey(ownerId);
    const update = lastUpdate.then(async () => {
      const storedScores = JSON.parse(await storage.getItem(storageKey)) ?? [];
      const scores = transformScores(storedScores);
      if (scores !== storedScores) {
        await (scores.length > 0
          ? storage.setItem(storageKey, JSON.stringify(scores))
          : storage.removeItem(storageKey));
      }
      dispatch(queueStored({ userId: ownerId, scores }));
    });
    // The caller handles the rejection; it must not fail later updates.
    lastUpdate = update.catch(() => {});
    return update;
  };

const changeScore = (scoreId, changes, userId) =>
  updateQueue(
    (scores) => scores.map((score) => (score.id === scoreId ? { ...score, ...changes } : score)),
    userId,
  );

export const loadQueue = () => updateQueue((scores) => scores);

export const eraseQueue = (userId) => updateQueue(() => [], userId);

/** Builds a queue item. It has all that the conflict screen shows, since the cache may be gone. */
export const createQueuedScore = ({ event, match, competitorsBySide, result }) => ({
  id: createUuid(),
  eventId: event.id,
  eventTitle: event.title,
  groupId: match.groupId,
  matchId: match.id,
  label: match.label,
  round: match.round,
  sideA: match.sideA,
  sideB: match.sideB,
  winnerTo: match.winnerTo,
  loserTo: match.loserTo,
  version: match.version,
  competitorsBySide,
  result: pickResult(result),
  isCorrection: hasResult(match),
  enteredAt: new Date().toISOString(),
  refusal: null,
  isFailing: false,
});

export const enqueueScore = (score) => updateQueue((scores) => [...scores, score]);

export const discardScore = (scoreId) =>
  updateQueue((scores) => scores.filter((score) => score.id !== scoreId));

/**
 * Sends a refused score again, accepting the version or the cleared matches that it named. The
 * version of a result on other sides is not accepted, since that result was not offered to replace.
 */
export const overrideRefusal = (score) => {
  const { match, clearMatchIds } = score.refusal;
  const { version } = match && hasSameSides(match, score) ? match : score;
  return changeScore(score.id, { refusal: null, version, clearMatchIds });
};

export const recordRefusal = ({ userId, scoreId, refusal }) =>
  changeScore(scoreId, { refusal, isFailing: false }, userId);

export const markScoreAsFailing = ({ userId, scoreId }) =>
  changeScore(scoreId, { isFailing: true }, userId);

/** Removes an acknowledged score, and moves later scores of its match to the new `version`. */
export const acknowledgeScore = ({ userId, score, version }) =>
  updateQueue(
    (scores) =>
      scores
        .filter(({ id }) => id !== score.id)
        .map((other) => (other.matchId === score.matchId ? { ...other, version } : other)),
    userId,
  );
