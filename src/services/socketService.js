import { io } from 'socket.io-client';

import { getBackoffDelay } from '../utils/backoff';

const MAX_RETRY_DELAY_MS = 30000;

/**
 * One Socket.IO connection with reference-counted rooms.
 *
 * The service reconnects by itself, because socket.io-client does not retry after the server
 * refuses or closes a connection, and each attempt needs a token refresh that can fail.
 */
export const createSocketService = ({
  apiUrl,
  getAccessToken,
  onTokenRefused,
  createSocket = io,
}) => {
  const socket = createSocket(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  const roomReferenceCounts = new Map();
  const reconnectListeners = new Set();
  let isStarted = false;
  let hasMissedMessages = false;
  let failureCount = 0;
  let retryTimer = null;

  const scheduleRetry = () => {
    hasMissedMessages = true;
    clearTimeout(retryTimer);
    if (isStarted) {
      const delayMs = getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      // The jitter spreads the reconnects of all clients after a server restart.
      retryTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
    }
  };

  const connect = async () => {
    clearTimeout(retryTimer);
    try {
      socket.auth = { token: await getAccessToken() };
    } catch {
      scheduleRetry();
      return;
    }
    if (isStarted && !socket.active) {
      socket.connect();
    }
  };

  const handleConnectionLoss = () => {
    // Marks the socket inactive, which the library does only when the server ended the connection.
    socket.disconnect();
    scheduleRetry();
  };

  const handleConnectError = (error) => {
    if (error.message === 'unauthorized') {
      onTokenRefused();
    }
    handleConnectionLoss();
  };

  const handleConnect = async () => {
    failureCount = 0;
    const shouldNotify = hasMissedMessages;
    hasMissedMessages = false;
    // Listeners refetch only after the joins, so that no change falls between the two.
    await Promise.allSettled(
      [...roomReferenceCounts.keys()].map((room) => socket.emitWithAck('join', { room })),
    );
    if (shouldNotify && socket.connected) {
      reconnectListeners.forEach((listener) => listener());
    }
  };

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', handleConnectionLoss);

  const start = () => {
    isStarted = true;
    failureCount = 0;
    connect();
  };

  const stop = () => {
    isStarted = false;
    clearTimeout(retryTimer);
    socket.disconnect();
  };

  /** Skips the remaining backoff delay, if the service is waiting to reconnect. */
  const retryConnection = () => {
    if (isStarted && !socket.active) {
      start();
    }
  };

  const emitIfConnected = (eventName, room) => {
    if (socket.connected) {
      socket.emit(eventName, { room });
    }
  };

  /** Joins `room` and returns a function that releases it. */
  const joinRoom = (room) => {
    roomReferenceCounts.set(room, (roomReferenceCounts.get(room) ?? 0) + 1);
    // Sent for every reference: an earlier join may have been refused before access was granted.
    emitIfConnected('join', room);
    return () => {
      const referenceCount = roomReferenceCounts.get(room) - 1;
      if (referenceCount > 0) {
        roomReferenceCounts.set(room, referenceCount);
      } else {
        roomReferenceCounts.delete(room);
        emitIfConnected('leave', room);
      }
    };
  };

  const onEvent = (eventName, listener) => {
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  };

  const onReconnect = (listener) => {
    reconnectListeners.add(listener);
    return () => {
      reconnectListeners.delete(listener);
    };
  };

  return { start, stop, retryConnection, joinRoom, onEvent, onReconnect };
};
