import { selectIsOnline } from '../../../store/connectionSlice';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { getBackoffDelay } from '../../../utils/backoff';
import { refreshStaleBrackets, scoringApi } from '../api';
import { findNextScore } from './dependencies';
import { acknowledgeScore, recordRefusal } from './queueActions';
import { selectQueuedScores } from './scoreQueueSlice';

const MAX_RETRY_DELAY_MS = 15000;
// 401 signs the user out; the score is sent after the same user signs in again.
const TRANSIENT_STATUSES = [401, 408, 429];

// An `http_error` comes from a proxy, so the server has not judged the score.
const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status) && code !== 'http_error';

const buildRequestBody = ({ result, version, sideA, sideB, clearMatchIds }) => ({
  ...(result.forfeitSide
    ? { forfeitSide: result.forfeitSide }
    : { scoreA: result.scoreA, scoreB: result.scoreB }),
  version,
  expectedSideA: sideA,
  expectedSideB: sideB,
  clearMatchIds,
});

/** Sends the queued scores of `userId` in order, one at a time, and retries with backoff. */
export const createScoreSender = ({ store, persistor, userId, onRefused, reportError }) => {
  const { dispatch, getState } = store;
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer = null;

  const getNextScore = () => {
    const state = getState();
    const canSend = !isStopped && selectIsOnline(state) && selectCurrentUserId(state) === userId;
    return canSend ? findNextScore(selectQueuedScores(state)) : undefined;
  };

  /** Resolves to false when `score` must be sent again later. */
  const sendScore = async (score) => {
    const { data: match, error } = await dispatch(
      scoringApi.endpoints.saveMatchResult.initiate(
        { matchId: score.matchId, body: buildRequestBody(score) },
        { track: false },
      ),
    );
    if (error && !isRefusal(error)) {
      return false;
    }
    if (error) {
      await dispatch(recordRefusal({ userId, scoreId: score.id, refusal: error }));
      onRefused(score, error);
      return true;
    }

    // The score leaves the queue only once the stored bracket has it. Otherwise a connection loss
    // or a restart at this point would show the match as unplayed. Sending it again is harmless.
    if (!(await dispatch(refreshStaleBrackets(match)))) {
      return false;
    }
    await persistor.flush();
    await dispatch(acknowledgeScore({ userId, score, version: match.version }));
    return true;
  };

  const scheduleRetry = () => {
    const delayMs = getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = isStopped ? null : setTimeout(sendPendingScores, delayMs);
  };

  const sendPendingScores = async () => {
    if (isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let score = getNextScore(); score; score = getNextScore()) {
        if (!(await sendScore(score))) {
          scheduleRetry();
          return;
        }
        failureCount = 0;
      }
    } catch (error) {
      reportError(error);
      scheduleRetry();
    } finally {
      isSending = false;
    }
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };

  return { sendPendingScores, stop };
};
