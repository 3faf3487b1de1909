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

// A phone draws no outline around the control that was last pressed.
function hideFocusOutline() {
  const styleSheet = new window.CSSStyleSheet();
  styleSheet.replaceSync(':where(:focus-visible) { outline: none }');
  document.adoptedStyleSheets = [styleSheet];
}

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
  let interception = {};
  await interceptApi(session, () => interception);
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  await page.addInitScript(hideFocusOutline);
  await page.goto(STATIC_DOCUMENT_PATH);

  return {
    page,
    waitUntilSettled: activity.waitUntilSettled,

    async setSize(size) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONES[size].insets });
      await page.setViewportSize(PHONES[size].viewport);
    },

    saveScreenshot: (path) => page.screenshot({ path, caret: 'initial' }),

    async startApp({ user, path, deviceState, state, interceptsSession }) {
      const [{ localStorage }] = createStorageState({ origin, user, deviceState }).origins;
      await replaceLocalStorage(page, localStorage);
      interception = { state, language, interceptsSession };
      pageErrors = [];
      activity.reset(
        (request) =>
          state === 'loading' &&
          isAffectedByState({ url: request.url(), method: request.method() }, interception),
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
