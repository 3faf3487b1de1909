import { useCallback, useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useRuntime } from '../../store/RuntimeContext';
import useIsOnline from '../../store/useIsOnline';
import useSignOutEffect from './useSignOutEffect';

/** Registers the session with the PushGateway and passes its messages to the stable `listener`. */
const usePushGateway = (listener) => {
  const { pushGateway } = useServices();
  const { session } = useRuntime();
  const isOnline = useIsOnline();

  useEffect(() => pushGateway.onMessage(listener), [pushGateway, listener]);

  useEffect(() => {
    if (isOnline) {
      // After a failure, the next launch or reconnect registers again.
      session
        .getAccessToken()
        .then(pushGateway.register)
        .catch(() => {});
    }
  }, [isOnline, session, pushGateway]);

  useSignOutEffect(useCallback(() => pushGateway.register(null), [pushGateway]));
};

export default usePushGateway;
