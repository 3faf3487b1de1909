import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { useRuntime } from '../../../store/RuntimeContext';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import useIsOnline from '../../../store/useIsOnline';
import { createScoreSender } from './createScoreSender';
import { loadQueue } from './queueActions';
import { selectQueuedScores } from './scoreQueueSlice';

/** Loads the current user's queue, and sends it whenever it changes or the phone reconnects. */
const useScoreSender = () => {
  const { store, persistor } = useRuntime();
  const { reportError } = useServices().crashReports;
  const userId = useSelector(selectCurrentUserId);
  const scores = useSelector(selectQueuedScores);
  const isOnline = useIsOnline();
  const [sender, setSender] = useState(null);

  useEffect(() => {
    const userSender = createScoreSender({ store, persistor, userId, reportError });
    setSender(userSender);
    store.dispatch(loadQueue()).catch(reportError);
    return userSender.stop;
  }, [store, persistor, userId, reportError]);

  useEffect(() => {
    sender?.sendPendingScores();
  }, [sender, scores, isOnline]);
};

export default useScoreSender;
