const credentialsByService = new Map();

/** An in-memory react-native-keychain, which ships no Jest mock. */
module.exports = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ERROR_CODE: {
    INTERNAL_ERROR: 'E_INTERNAL_ERROR',
    STORAGE_ACCESS_ERROR: 'E_STORAGE_ACCESS_ERROR',
  },
  getGenericPassword: jest.fn(async ({ service }) => credentialsByService.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    credentialsByService.set(service, { username, password }),
  ),
  resetGenericPassword: jest.fn(async ({ service }) => credentialsByService.delete(service)),
};
