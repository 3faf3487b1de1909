import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => require('../../../test/support/keychainMock'));

const TOKENS = { refreshToken: 'refresh' };

const failNextRead = (platform, code) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Keychain.getGenericPassword.mockRejectedValueOnce({ code });
};

test('loads the tokens that were saved', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('loads null after the tokens are cleared', async () => {
  await tokenStorage.saveTokens(TOKENS);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('saves tokens that are readable while the phone is locked, on this phone only', async () => {
  await tokenStorage.saveTokens(TOKENS);

  const [, , options] = Keychain.setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('loads null when Android cannot decrypt the entry', async () => {
  failNextRead('android', Keychain.ERROR_CODE.INTERNAL_ERROR);

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test.each([
  ['android', Keychain.ERROR_CODE.STORAGE_ACCESS_ERROR],
  ['ios', Keychain.ERROR_CODE.INTERNAL_ERROR],
])('rejects when %s fails with %s', async (platform, code) => {
  failNextRead(platform, code);

  await expect(tokenStorage.loadTokens()).rejects.toEqual({ code });
});
