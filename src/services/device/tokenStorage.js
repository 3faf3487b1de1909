import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

const service = 'app.roundcall.session';

// An entry whose key the Android Keystore has lost stays unreadable until a sign-in replaces it.
const isUndecryptable = (error) =>
  Platform.OS === 'android' && error.code === Keychain.ERROR_CODE.INTERNAL_ERROR;

export const tokenStorage = {
  /** Rejects when the keychain is only inaccessible, because null would end the session. */
  loadTokens: async () => {
    try {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? JSON.parse(credentials.password) : null;
    } catch (error) {
      if (isUndecryptable(error)) {
        return null;
      }
      throw error;
    }
  },

  saveTokens: (tokens) =>
    Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Keeps the session out of backups that are restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  clearTokens: () => Keychain.resetGenericPassword({ service }),
};
