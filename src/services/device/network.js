import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo otherwise polls a Google URL, which says nothing about a server on the venue's LAN.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS does not report a network change that happened while the app was suspended.
const refreshOnResume = (appState) => appState === 'active' && NetInfo.refresh();

export const network = {
  subscribe: (listener) => {
    // isConnected is null while the state is unknown, which must not block writes.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', refreshOnResume);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
