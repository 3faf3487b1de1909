export const createNetworkStandIn = ({ getState, setState, subscribe }) => ({
  service: {
    subscribe: (listener) => {
      let wasConnected = getState().isConnected;
      listener(wasConnected);
      return subscribe(({ isConnected }) => {
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  },
  controls: {
    isConnected: () => getState().isConnected,
    setConnected: (isConnected) => setState({ isConnected }),
  },
});
