import { getActionFromState, getStateFromPath } from '@react-navigation/native';

import { navigationRef } from './navigationRef';
import { stackRoutes, tabRoutes } from './routes';

const getScreenPaths = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));

const config = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: getScreenPaths(tabRoutes) }, ...getScreenPaths(stackRoutes) },
};

/** Links arrive through `openPath`, which holds them during sign-in, so the container reads none. */
export const linking = {
  prefixes: [],
  config,
  getInitialURL: () => null,
  subscribe: () => () => {},
};

/** Navigates to the screen of `path`. A path of no screen is ignored. */
export const navigateToPath = (path) => {
  const state = getStateFromPath(path, config);
  if (state) {
    navigationRef.dispatch(getActionFromState(state, config));
  }
};
