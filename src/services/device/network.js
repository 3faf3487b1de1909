import NetInfo from '@react-native-community/netinfo';

// NetInfo otherwise polls a Google URL, which says nothing about a server on the venue's LAN.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while the state is unknown, which must not block writes.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
