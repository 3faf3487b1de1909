import { isProxyError } from '../../../api/errors';
import { selectIsOnline } from '../../../store/connectionSlice';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { getBackoffDelay } from '../../../utils/backoff';
import { refreshStaleBrackets, scoringApi } from '../api';
import { getMatchPrecondition } from '../results';
import { listSendableScores } from './dependencies';
import { acknowledgeScore, markScoreAsFailing, recordRefusal } from './queueActions';
import { selectQueuedScores } from './scoreQueueSlice';

const MAX_RETRY_DELAY_MS = 15000;
// The number of 500 responses after which the user is told about a score.
const FAILING_THRESHOLD = 3;
// 401 signs the user out; the score is sent after the same user signs in again.
const TRANSIENT_STATUSES = [401, 408, 429];

const isRefusal = (error) =>
  error.status >= 400 &&
  error.status < 500 &&
  !TRANSIENT_STATUSES.includes(error.status) &&
  !isProxyError(error);

// A 503 or a proxy's error means that the whole server is down, whichever score is sent.
const isScoreFailure = (error) => error?.status === 500 && !isProxyError(error);

const buildRequestBody = ({ result, clearMatchIds, ...score }) => ({
  ...(result.forfeitSide
    ? { forfeitSide: result.forfeitSide }
    : { scoreA: result.scoreA, scoreB: result.scoreB }),
  ...getMatchPrecondition(score),
  clearMatchIds,
});

/**
 * Sends the queued scores of `userId` in order, one at a time. Every failure pauses the whole queue
 * with backoff. A score that the server failed on then goes after those that do not depend on it.
 */
export const createScoreSender = ({ store, persistor, userId, onRefused, reportError }) => {
  const { dispatch, getState } = store;
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer = null;
  // Both by score ID.
  const deferralTimes = new Map();
  const serverErrorCounts = new Map();

  const deferScore = (score) => deferralTimes.set(score.id, Date.now());
  const isDeferred = (score) => deferralTimes.has(score.id);
  const getDeferralTime = (score) => deferralTimes.get(score.id) ?? 0;

  const getNextScore = () => {
    const state = getState();
    const canSend = !isStopped && selectIsOnline(state) && selectCurrentUserId(state) === userId;
    const scores = canSend ? listSendableScores(selectQueuedScores(state), isDeferred) : [];
    const earliestTime = Math.min(...scores.map(getDeferralTime));
    return scores.find((score) => getDeferralTime(score) === earliestTime);
  };

  const recordServerError = async (score) => {
    deferScore(score);
    const errorCount = (serverErrorCounts.get(score.id) ?? 0) + 1;
    serverErrorCounts.set(score.id, errorCount);
    if (errorCount >= FAILING_THRESHOLD && !score.isFailing) {
      await dispatch(markScoreAsFailing({ userId, scoreId: score.id }));
    }
  };

  /** Resolves to false when `score` must be sent again later. */
  const sendScore = async (score) => {
    const { data: match, error } = await dispatch(
      scoringApi.endpoints.saveMatchResult.initiate(
        { matchId: score.matchId, body: buildRequestBody(score) },
        { track: false },
      ),
    );
    if (isScoreFailure(error)) {
      await recordServerError(score);
    }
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
      deferScore(score);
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
