import DateTimePickerStandIn from './components/DateTimePickerStandIn';
import LinearGradientStandIn from './components/LinearGradientStandIn';
import { createDeviceState } from './createDeviceState';
import { createSharedStandIns } from './createSharedStandIns';
import { pickImagesFromFiles } from './pickImagesFromFiles';
import { simulateFontScale } from './simulateFontScale';

const DEVICE_STATE_KEY = 'device:state';

const createBrowserStorage = (prefix) => ({
  getItem: async (key) => window.localStorage.getItem(`${prefix}:${key}`),
  setItem: async (key, value) => window.localStorage.setItem(`${prefix}:${key}`, value),
  removeItem: async (key) => window.localStorage.removeItem(`${prefix}:${key}`),
});

// A page reload simulates an app restart, which the phone's state outlives.
const createPersistentDeviceState = () => {
  const deviceState = createDeviceState({
    ...JSON.parse(window.localStorage.getItem(DEVICE_STATE_KEY)),
    outputs: {},
    reportedErrors: [],
  });
  deviceState.subscribe((state) =>
    window.localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
  );
  return deviceState;
};

/**
 * Creates the device services of the browser preview. The preview page and
 * Playwright reach `controls` as `window.standIns`.
 */
export const createStandIns = ({ apiUrl }) => {
  const deviceState = createPersistentDeviceState();
  const { fontScale } = deviceState.getState();
  if (fontScale !== 1) {
    simulateFontScale(fontScale);
  }

  const { services, controls } = createSharedStandIns({
    deviceState,
    storage: createBrowserStorage('app'),
    secureStorage: createBrowserStorage('keychain'),
  });

  window.addEventListener('online', () => controls.network.setConnected(true));
  window.addEventListener('offline', () => controls.network.setConnected(false));
  window.standIns = controls;

  return {
    controls,
    services: {
      ...services,
      apiUrl,
      locale: {
        getLanguageTags: () => [...window.navigator.languages],
        getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
      links: {
        ...services.links,
        openUrl: async (url) => {
          await services.links.openUrl(url);
          window.open(url);
        },
      },
      images: { pickImages: pickImagesFromFiles },
      components: {
        ...services.components,
        DateTimePicker: DateTimePickerStandIn,
        LinearGradient: LinearGradientStandIn,
      },
    },
  };
};
