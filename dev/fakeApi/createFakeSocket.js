/** Implements the part of socket.io-client's `Socket` that the socket service uses. */
export const createFakeSocket = () => {
  const listenersByEvent = new Map();
  const rooms = new Set();

  const getListeners = (eventName) => listenersByEvent.get(eventName) ?? [];

  const receive = (eventName, payload) =>
    getListeners(eventName).forEach((listener) => listener(payload));

  const socket = {
    connected: false,
    active: false,
    rooms,
    receive,
    on: (eventName, listener) =>
      listenersByEvent.set(eventName, [...getListeners(eventName), listener]),
    off: (eventName, listener) =>
      listenersByEvent.set(
        eventName,
        getListeners(eventName).filter((candidate) => candidate !== listener),
      ),
    connect: () => {
      Object.assign(socket, { connected: true, active: true });
      receive('connect');
    },
    disconnect: () => {
      const wasConnected = socket.connected;
      Object.assign(socket, { connected: false, active: false });
      rooms.clear();
      if (wasConnected) {
        receive('disconnect');
      }
    },
    emit: (eventName, { room }) => (eventName === 'join' ? rooms.add(room) : rooms.delete(room)),
    emitWithAck: async (eventName, payload) => {
      socket.emit(eventName, payload);
      return { ok: true };
    },
  };
  return socket;
};
