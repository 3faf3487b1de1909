import { test as base, expect } from '@playwright/test';
import { createFactories } from '../../../dev/client/factories';
import { startTemporaryStack } from '../../../dev/stack/startTemporaryStack';
import { createStorageState, listReportedErrors } from './appPage';

const STACK_TIMEOUT_MS = 180_000;

/** Has every fixture, and keeps the database's rows from one test to the next. */
export const sharedDataTest = base.extend({
  stackOptions: [{}, { scope: 'worker', option: true }],

  stack: [
    async ({ stackOptions }, use) => {
      const stack = await startTemporaryStack(stackOptions);
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  factories: [({ stack }, use) => use(createFactories(stack)), { scope: 'worker' }],

  serverLog: [
    async ({ stack }, use, testInfo) => {
      await use();
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server log', { body: stack.getLog() });
      }
    },
    { auto: true },
  ],

  /**
   * `openApp(user, path, options)` opens the app on a phone of its own and returns the page.
   * `user` is null for a signed-out phone. An uncaught or reported error fails the test.
   */
  openApp: async ({ browser, stack }, use) => {
    const pages = [];
    const errors = [];

    await use(async (user, path = '/', { deviceState, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: stack.url,
        storageState: createStorageState({ origin: stack.url, user, deviceState }),
        ...contextOptions,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    for (const page of pages.filter((candidate) => !candidate.isClosed())) {
      errors.push(...(await listReportedErrors(page)));
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(errors, 'errors in the app').toEqual([]);
  },
});

/** Starts each test with an empty database. */
export const test = sharedDataTest.extend({
  emptyDatabase: [
    async ({ stack }, use) => {
      await stack.reset();
      await use();
    },
    { auto: true },
  ],
});

export { expect };
export { goOffline, goOnline, restartApp, setServerReachable } from './appPage';
