import { useEffect, useLayoutEffect, useRef } from 'react';

import { useRuntime } from '../store/RuntimeContext';
import useIsOnline from '../store/useIsOnline';

/** Stays in `room` while mounted. A null `room` joins nothing. */
export const useSocketRoom = (room) => {
  const { socketService } = useRuntime();
  useEffect(() => (room ? socketService.joinRoom(room) : undefined), [socketService, room]);
};

export const useSocketEvent = (eventName, listener) => {
  const { socketService } = useRuntime();
  const listenerRef = useRef(listener);
  useLayoutEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(
    () => socketService.onEvent(eventName, (payload) => listenerRef.current(payload)),
    [socketService, eventName],
  );
};

/** Keeps the socket open while mounted and online. */
export const useSocketConnection = () => {
  const { socketService } = useRuntime();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    socketService.start();
    return socketService.stop;
  }, [socketService, isOnline]);
};
