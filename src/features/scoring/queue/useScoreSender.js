import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useToast } from '../../../components';
import i18n from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { useRuntime } from '../../../store/RuntimeContext';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import useIsOnline from '../../../store/useIsOnline';
import { createScoreSender } from './createScoreSender';
import { listSendableScores } from './dependencies';
import { loadQueue } from './queueActions';
import { selectQueuedScores } from './scoreQueueSlice';

// Marking a score as failing does not change this list, and so does not skip the backoff delay.
const selectSendableScoreIds = createSelector(selectQueuedScores, (scores) =>
  listSendableScores(scores).map(({ id }) => id),
);

/** Loads the current user's queue, and sends it when a score becomes sendable or on a reconnect. */
const useScoreSender = () => {
  const { store, persistor } = useRuntime();
  const { reportError } = useServices().crashReports;
  const { showToast } = useToast();
  const userId = useSelector(selectCurrentUserId);
  const scoreIds = useSelector(selectSendableScoreIds, shallowEqual);
  const isOnline = useIsOnline();
  const [sender, setSender] = useState(null);

  useEffect(() => {
    const handleRefusal = ({ eventTitle }, refusal) => {
      // A request for confirmation is a normal step of a correction, and its sheet shows it.
      if (refusal.code !== 'confirmation_required') {
        showToast(i18n.t('scoring.queue.refused', { eventTitle }), { tone: 'error' });
      }
    };
    const userSender = createScoreSender({
      store,
      persistor,
      userId,
      onRefused: handleRefusal,
      reportError,
    });
    setSender(userSender);
    store.dispatch(loadQueue()).catch(reportError);
    return userSender.stop;
  }, [store, persistor, userId, showToast, reportError]);

  useEffect(() => {
    sender?.sendPendingScores();
  }, [sender, scoreIds, isOnline]);
};

export default useScoreSender;
