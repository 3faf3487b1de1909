/** Runs the phone's entry point, with its real adapters on mocks of the native libraries. */
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import { io } from 'socket.io-client';

import { name as appName } from './app.json';
import { createFakeApi } from './dev/fakeApi';
import { buildUser } from './dev/fakeApi/handlers/auth';
import { buildFromSchema } from './dev/fakeApi/schemas';
import i18n from './src/i18n';
import { navigationRef } from './src/navigation/navigationRef';
import { stackRoutes, tabRoutes } from './src/navigation/routes';
import { tokenStorage } from './src/services/device/tokenStorage';
import { buildEliminationBracket } from './test/support/brackets';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@bugsnag/react-native', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keychain', () => require('./test/support/keychainMock'));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-vision-camera', () => require('./test/support/visionCameraMock'));
jest.mock('react-native-webview', () => ({
  WebView: ({ onLoadEnd }) => {
    jest.requireActual('react').useEffect(onLoadEnd, [onLoadEnd]);
    return null;
  },
}));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));
// Build settings come from the developer's .env file, which a test must not depend on.
jest.mock('./src/services/device/buildSettings', () => ({
  parseApiUrl: () => 'https://api.roundcall.test',
}));
jest.mock('./src/services/device/crashReports', () => ({
  createCrashReports: () => ({ setUserId: jest.fn(), reportError: jest.fn() }),
}));

const user = buildUser();
const event = buildFromSchema('Event', {
  role: 'owner',
  status: 'ongoing',
  format: 'single_elim',
  timeZone: 'UTC',
  startAt: '2030-01-15T19:00:00+00:00',
  endAt: '2030-01-15T23:00:00+00:00',
});
const thread = buildFromSchema('Thread', {
  kind: 'direct',
  otherUser: buildFromSchema('UserSummary'),
});
const bracket = buildEliminationBracket(4, event.id);
const routeParams = {
  eventId: event.id,
  threadId: thread.id,
  userId: user.id,
  url: 'https://example.com/live',
};

const createHandler = (schemaName, overrides) => () => buildFromSchema(schemaName, overrides);
const createPageHandler = (schemaName, overrides) => () => ({
  items: [buildFromSchema(schemaName, overrides)],
  nextCursor: null,
});

// The fake API answers the remaining lists with an empty page.
const handlers = {
  getAchievements: createHandler('Achievements'),
  getAnalytics: createHandler('Analytics'),
  getBracket: () => bracket,
  getCatalog: createHandler('Catalog'),
  getDashboard: createHandler('Dashboard', {
    today: '2030-01-02',
    trend: [
      { date: '2030-01-01', count: 0 },
      { date: '2030-01-02', count: 4 },
    ],
  }),
  getDeletionPreview: createHandler('DeletionPreview'),
  getEvent: () => event,
  getEventCounts: createHandler('EventCounts'),
  getStats: createHandler('Stats'),
  getThread: () => thread,
  getUserProfile: createHandler('Profile'),
  listEntries: createPageHandler('Entry'),
  listEvents: createPageHandler('EventSummary'),
};

let getRootComponent;

const launchApp = async () => {
  const fakeApi = createFakeApi({ user, handlers });
  axios.defaults.adapter = fakeApi.services.httpAdapter;
  io.mockImplementation(fakeApi.services.createSocket);
  await tokenStorage.saveTokens({ refreshToken: 'refresh' });
  const Root = getRootComponent();
  render(<Root />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
};

/** Returns the text outside a Text element, which a browser renders and a phone rejects. */
const listRawText = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(
    ({ children }) => children.filter((child) => typeof child === 'string'),
  );

// React's warning about act() concerns the test's timing, not the app.
const listLoggedProblems = () =>
  [...console.error.mock.calls, ...console.warn.mock.calls].filter(
    ([message]) => !String(message).includes('not wrapped in act'),
  );

const waitForLoadedContent = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === appName);
});

beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  console.error.mockRestore();
  console.warn.mockRestore();
});

test.each([
  ...tabRoutes.map(({ name }) => [name, ['Tabs', { screen: name }]]),
  ...stackRoutes.map(({ name }) => [name, [name, routeParams]]),
])('the %s screen renders without an error', async (routeName, navigationArguments) => {
  await launchApp();

  await act(async () => navigationRef.navigate(...navigationArguments));
  await waitForLoadedContent();

  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(screen.queryAllByText(i18n.t('components.loadFailed')).length).toBe(0);
  expect(listRawText()).toEqual([]);
  expect(listLoggedProblems()).toEqual([]);
});
