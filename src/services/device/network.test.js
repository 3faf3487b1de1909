import NetInfo from '@react-native-community/netinfo';

import { changeAppState } from '../../../test/support/appState';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('an isConnected of %s is reported as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;

  handleChange({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test('reads the network state again when the app resumes', async () => {
  network.subscribe(jest.fn());

  await changeAppState('background');
  await changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
