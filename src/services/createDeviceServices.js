import { API_URL, BUGSNAG_API_KEY } from '@env';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import LinearGradient from 'react-native-linear-gradient';
import { getLocales, getTimeZone } from 'react-native-localize';
import Skeleton from 'react-native-skeleton-placeholder';

import { appearance } from './device/appearance';
import { parseApiUrl } from './device/buildSettings';
import { createCamera } from './device/camera';
import CodeScanner from './device/components/CodeScanner';
import DateTimePicker from './device/components/DateTimePicker';
import HttpsWebView from './device/components/HttpsWebView';
import { createCrashReports } from './device/crashReports';
import { images } from './device/images';
import { links } from './device/links';
import { network } from './device/network';
import { createNotifications } from './device/notifications';
import { disabledPushGateway } from './device/pushGateway';
import { share } from './device/share';
import { tokenStorage } from './device/tokenStorage';

export const createDeviceServices = () => {
  const storage = createAsyncStorage('roundcall');
  return {
    crashReports: createCrashReports(BUGSNAG_API_KEY),
    apiUrl: parseApiUrl(API_URL, { isCleartextAllowed: __DEV__ }),
    storage,
    tokenStorage,
    network,
    locale: {
      getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
      getTimeZone,
    },
    appearance,
    clipboard: { copyText: async (text) => Clipboard.setString(text) },
    share,
    links,
    images,
    camera: createCamera(storage),
    notifications: createNotifications(storage),
    pushGateway: disabledPushGateway,
    components: { CodeScanner, DateTimePicker, LinearGradient, Skeleton, WebView: HttpsWebView },
  };
};
