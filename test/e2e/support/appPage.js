// The keys under which dev/standIns keeps the keychain and the simulated phone's state.
const TOKENS_KEY = 'keychain:tokens';
const DEVICE_STATE_KEY = 'device:state';

/** Returns the Playwright `storageState` of a phone on which `user`, if any, is signed in. */
export function createStorageState({ origin, user, deviceState = {} }) {
  const values = {
    [DEVICE_STATE_KEY]: deviceState,
    ...(user && { [TOKENS_KEY]: { refreshToken: user.refreshToken } }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Lists the errors that the app caught and sent to its crash reporter. */
export const listReportedErrors = (page) =>
  page.evaluate(() =>
    (window.standIns?.crashReports.listErrors() ?? []).map((error) => error.stack ?? error),
  );

/** Cuts or restores requests and sockets while the phone reports no change, as on dead Wi-Fi. */
export const setServerReachable = (page, isReachable) =>
  page.request.put('/__dev/network', { data: { isConnected: isReachable } });

export async function goOffline(page) {
  await page.evaluate(() => window.standIns.network.setConnected(false));
  await setServerReachable(page, false);
}

export async function goOnline(page) {
  await setServerReachable(page, true);
  await page.evaluate(() => window.standIns.network.setConnected(true));
}

/** Starts the app again at the deep link `path`. Its storage and connection state remain. */
export const restartApp = (page, path = '/') => page.goto(path);
