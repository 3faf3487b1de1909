import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import useIsOnline from '../../store/useIsOnline';
import { createQueuedScore, enqueueScore } from './queue/queueActions';
import { selectQueuedScores } from './queue/scoreQueueSlice';
import { hasResult, isSameResult } from './results';
import useQueueAction from './useQueueAction';

const CORRECTION_TIMEOUT_MS = 3000;

/** Resolves to the server's refusal of the score, or to undefined on success or timeout. */
const waitForRefusal = (store, scoreId) =>
  new Promise((resolve) => {
    const finishWaiting = (refusal) => {
      clearTimeout(timer);
      unsubscribe();
      resolve(refusal);
    };
    const timer = setTimeout(() => finishWaiting(), CORRECTION_TIMEOUT_MS);
    const unsubscribe = store.subscribe(() => {
      const score = selectQueuedScores(store.getState()).find(({ id }) => id === scoreId);
      if (!score || score.refusal) {
        finishWaiting(score?.refusal);
      }
    });
  });

/**
 * Queues a result for `match` and calls `onClose`. A correction first waits briefly for the
 * server, so that its request for confirmation appears in the open sheet.
 */
const useScoreSubmission = ({ event, match, competitorsBySide, onClose }) => {
  const store = useStore();
  const isOnline = useIsOnline();
  const runQueueAction = useQueueAction();
  const [openedMatch] = useState(match);
  const [isSaving, setIsSaving] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const submitResult = async (result) => {
    // A result that arrived while the sheet was open was not seen, so it must cause a conflict.
    const { version } = isSameResult(openedMatch, match) ? match : openedMatch;
    const score = createQueuedScore({
      event,
      match: { ...match, version },
      competitorsBySide,
      result,
    });
    setIsSaving(true);
    const isStored = await runQueueAction(enqueueScore(score));
    const isCorrection = isStored && isOnline && hasResult(match);
    const refusal = isCorrection && (await waitForRefusal(store, score.id));
    setIsSaving(false);
    if (isStored && !refusal && isMountedRef.current) {
      onClose();
    }
  };

  return { submitResult, isSaving };
};

export default useScoreSubmission;
