import { expect } from '@playwright/test';
import { isApiRequest } from './interception';

const QUIET_PERIOD_MS = 600;

/**
 * Returns a function that waits until the app has rendered and its requests have paused. With
 * `allowsPendingRequests`, requests that never end do not count.
 */
export function watchActivity(page, { allowsPendingRequests }) {
  const pendingRequests = new Set();
  let lastActivityTime = Date.now();

  const recordStart = (request) => {
    if (isApiRequest(request) && !(allowsPendingRequests && request.method() === 'GET')) {
      pendingRequests.add(request);
    }
    lastActivityTime = Date.now();
  };
  const recordEnd = (request) => {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  };
  page.on('request', recordStart).on('requestfinished', recordEnd).on('requestfailed', recordEnd);

  const isQuiet = async () => {
    await waitForIdleFrame(page);
    return pendingRequests.size === 0 && Date.now() - lastActivityTime > QUIET_PERIOD_MS;
  };

  return async function waitUntilSettled() {
    await page.locator('#root > *').first().waitFor({ state: 'attached' });
    lastActivityTime = Date.now();
    await expect.poll(isQuiet, { message: 'requests have ended', intervals: [100] }).toBe(true);
  };
}

/** Waits for fonts, then for the layout passes that follow a change. */
const waitForIdleFrame = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });
