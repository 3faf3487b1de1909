const INITIAL_STATE = {
  isConnected: true,
  fontScale: 1,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  areExactAlarmsAllowed: true,
  scheduledNotifications: [],
  displayedNotifications: [],
  pushToken: null,
  crashReportUserId: null,
  reportedErrors: [],
  outputs: {},
};

export const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

/** Creates the observable state of a simulated phone. */
export const createDeviceState = (initialValues = {}) => {
  const changes = createEmitter();
  let state = { ...INITIAL_STATE, ...initialValues };
  return {
    getState: () => state,
    setState: (values) => {
      state = { ...state, ...values };
      changes.emit(state);
    },
    subscribe: changes.subscribe,
  };
};
