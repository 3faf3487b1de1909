import { createEmitter } from './createDeviceState';

/** Implements the PushGateway interface of src/services/device/pushGateway.js. */
export const createFakePushGateway = ({ getState, setState }) => {
  const messages = createEmitter();
  return {
    service: {
      register: async (token) => setState({ pushToken: token }),
      onMessage: messages.subscribe,
    },
    controls: {
      getToken: () => getState().pushToken,
      deliverMessage: messages.emit,
    },
  };
};
