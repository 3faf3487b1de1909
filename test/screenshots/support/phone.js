import { createStorageState, listReportedErrors } from '../../e2e/support/appPage';
import { interceptApi, isAffectedByState } from './interception';
import { watchActivity } from './settling';
import { PHONES } from './variants';

const LOCALES = { en: 'en-GB', ja: 'ja-JP', es: 'es-ES' };
// A document of the app's origin that runs no script, from which the storage can be replaced.
const STATIC_DOCUMENT_PATH = '/__dev/fonts.css';

const replaceLocalStorage = (page, entries) =>
  page.evaluate((items) => {
    window.localStorage.clear();
    items.forEach(({ name, value }) => window.localStorage.setItem(name, value));
  }, entries);

/**
 * Opens one page that starts the app many times. A reused page keeps V8's compiled bundle, which
 * a new browser context would compile again.
 */
export async function createPhone({ browser, origin, language, scale }) {
  const context = await browser.newContext({
    baseURL: origin,
    deviceScaleFactor: scale,
    locale: LOCALES[language],
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const activity = watchActivity(page);
  let pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  await page.goto(STATIC_DOCUMENT_PATH);

  return {
    page,
    waitUntilSettled: activity.waitUntilSettled,

    async setSize(size) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONES[size].insets });
      await page.setViewportSize(PHONES[size].viewport);
    },

    async startApp({ user, path, deviceState, state, interceptsSession }) {
      const [{ localStorage }] = createStorageState({ origin, user, deviceState }).origins;
      await replaceLocalStorage(page, localStorage);
      await interceptApi(page, { state, language, interceptsSession });
      pageErrors = [];
      activity.reset(
        (request) => state === 'loading' && isAffectedByState(request, { interceptsSession }),
      );
      await page.goto(path);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    async stopApp() {
      await page.goto(STATIC_DOCUMENT_PATH);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      // The gateway identifies a disconnected phone by its cookie.
      await context.clearCookies();
    },

    listErrors: async () => [...pageErrors, ...(await listReportedErrors(page))],
    close: () => context.close(),
  };
}
