import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sets the state of React Native's AppState mock and calls every listener added to it. */
export const changeAppState = (appState) =>
  act(async () => {
    AppState.currentState = appState;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
  });
