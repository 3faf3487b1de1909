import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import { createSession } from '../api/session';
import { createSocketService } from '../services/socketService';
import { connectionChanged, selectIsOnline } from './connectionSlice';
import { createStore } from './createStore';
import { selectCurrentUserId, sessionRestored, signedOut, userReceived } from './sessionSlice';

/** Builds and connects the long-lived objects of one app instance: store, session and socket. */
export const createRuntime = (services) => {
  const sendRequest = createHttpClient(services);

  const clearUserData = () => {
    store.dispatch(signedOut());
    store.dispatch(baseApi.util.resetApiState());
  };

  const receiveUser = (user) => {
    const previousUserId = selectCurrentUserId(store.getState());
    if (previousUserId && previousUserId !== user.id) {
      clearUserData();
    }
    store.dispatch(userReceived(user));
  };

  const session = createSession({
    sendRequest,
    tokenStorage: services.tokenStorage,
    onUserReceived: receiveUser,
    onEnded: clearUserData,
  });
  const socketService = createSocketService({
    apiUrl: services.apiUrl,
    createSocket: services.createSocket,
    getAccessToken: session.getAccessToken,
    // The next attempt then refreshes, which signs the user out if the session was revoked.
    onTokenRefused: session.expireAccessToken,
  });
  const store = createStore({
    storage: services.storage,
    extraArgument: { sendRequest, session, services },
  });
  const persistor = persistStore(store);

  /**
   * The keychain, not the persisted state, decides whether a user is signed in. While it is
   * inaccessible, the persisted state stays as it is.
   */
  const restoreSession = async () => {
    try {
      if (await services.tokenStorage.loadTokens()) {
        store.dispatch(sessionRestored());
      } else {
        clearUserData();
      }
    } catch (error) {
      services.crashReports.reportError(error);
    }
  };

  /** Refetches after a reconnect or resume. Returns a function that unsubscribes. */
  const subscribeToDevice = () =>
    setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
      const handleConnectionChange = (isOnline) => {
        const isReconnect = isOnline && !selectIsOnline(store.getState());
        if (isReconnect) {
          session.expireAccessToken();
        }
        dispatch(connectionChanged(isOnline));
        if (isReconnect) {
          dispatch(onOnline());
        }
      };

      const handleAppStateChange = (appState) => {
        if (appState === 'active') {
          session.expireAccessToken();
          socketService.retryConnection();
          dispatch(onFocus());
        } else {
          dispatch(onFocusLost());
          persistor.flush();
        }
      };

      const unsubscribeNetwork = services.network.subscribe(handleConnectionChange);
      const unsubscribeSocket = socketService.onReconnect(() => dispatch(onOnline()));
      const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
      return () => {
        unsubscribeNetwork();
        unsubscribeSocket();
        appStateSubscription.remove();
      };
    });

  return { store, persistor, session, socketService, restoreSession, subscribeToDevice };
};
