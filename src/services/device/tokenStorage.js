import * as Keychain from 'react-native-keychain';

const service = 'app.roundcall.session';

export const tokenStorage = {
  loadTokens: async () => {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? JSON.parse(credentials.password) : null;
  },
  saveTokens: (tokens) =>
    Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Keeps the session out of backups that are restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearTokens: () => Keychain.resetGenericPassword({ service }),
};
