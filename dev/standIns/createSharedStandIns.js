import { createCodeScannerStandIn } from './components/createCodeScannerStandIn';
import SkeletonStandIn from './components/SkeletonStandIn';
import WebViewStandIn from './components/WebViewStandIn';
import { createEmitter } from './createDeviceState';
import { createFakePushGateway } from './createFakePushGateway';
import { createNetworkStandIn } from './createNetworkStandIn';
import { createNotificationsStandIn } from './createNotificationsStandIn';
import { createPermissionStandIn } from './createPermissionStandIn';

const TOKENS_KEY = 'tokens';

const createTokenStorage = (storage) => ({
  loadTokens: async () => JSON.parse(await storage.getItem(TOKENS_KEY)),
  saveTokens: (tokens) => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => storage.removeItem(TOKENS_KEY),
});

/**
 * Creates the stand-ins that the browser preview and Jest have in common.
 * `services` goes to the app; `controls` drives and inspects the stand-ins.
 */
export const createSharedStandIns = ({
  deviceState,
  storage,
  secureStorage,
  initialUrl = null,
}) => {
  const { getState, setState, subscribe } = deviceState;
  const network = createNetworkStandIn(deviceState);
  const camera = createPermissionStandIn(deviceState, 'cameraPermission');
  const notifications = createNotificationsStandIn(deviceState);
  const pushGateway = createFakePushGateway(deviceState);
  const scans = createEmitter();
  const incomingUrls = createEmitter();

  const recordOutput = async (kind, value) =>
    setState({ outputs: { ...getState().outputs, [kind]: value } });

  return {
    services: {
      storage,
      tokenStorage: createTokenStorage(secureStorage),
      network: network.service,
      camera: camera.service,
      notifications: notifications.service,
      pushGateway: pushGateway.service,
      crashReports: {
        setUserId: (userId) => setState({ crashReportUserId: userId }),
        reportError: (error) => setState({ reportedErrors: [...getState().reportedErrors, error] }),
      },
      appearance: { setTheme: (theme) => recordOutput('theme', theme) },
      clipboard: { copyText: (text) => recordOutput('copied', text) },
      share: { shareText: (content) => recordOutput('shared', content) },
      links: {
        getInitialUrl: async () => initialUrl,
        subscribe: incomingUrls.subscribe,
        openUrl: (url) => recordOutput('opened', url),
        openSettings: () => recordOutput('settings', true),
      },
      components: {
        CodeScanner: createCodeScannerStandIn(scans),
        Skeleton: SkeletonStandIn,
        WebView: WebViewStandIn,
      },
    },
    controls: {
      subscribe,
      links: { receiveUrl: incomingUrls.emit },
      network: network.controls,
      camera: { ...camera.controls, scanValue: scans.emit },
      notifications: notifications.controls,
      pushGateway: pushGateway.controls,
      crashReports: {
        getUserId: () => getState().crashReportUserId,
        listErrors: () => getState().reportedErrors,
      },
      outputs: { getLast: (kind) => getState().outputs[kind] },
    },
  };
};
