import { setTimeout as sleep } from 'node:timers/promises';
import { isApiRequest } from './interception';

const QUIET_PERIOD_MS = 250;
const POLL_INTERVAL_MS = 80;
const SETTLE_TIMEOUT_MS = 30_000;

/** Waits for fonts, then for the layout passes that follow a change. */
export const waitForIdleFrame = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });

/**
 * Tracks a page's requests. `waitUntilSettled` waits until they have paused and the app has
 * rendered. `reset(predicate)` names the requests that never end, which do not count.
 */
export function watchActivity(page) {
  const pendingRequests = new Set();
  let isUnanswered = () => false;
  let lastActivityTime = Date.now();

  const recordStart = (request) => {
    if (isApiRequest(request) && !isUnanswered(request)) {
      pendingRequests.add(request);
    }
    lastActivityTime = Date.now();
  };
  const recordEnd = (request) => {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  };
  page.on('request', recordStart).on('requestfinished', recordEnd).on('requestfailed', recordEnd);

  const isQuiet = () =>
    pendingRequests.size === 0 && Date.now() - lastActivityTime > QUIET_PERIOD_MS;

  return {
    reset(predicate) {
      pendingRequests.clear();
      isUnanswered = predicate;
    },

    async waitUntilSettled() {
      lastActivityTime = Date.now();
      const deadline = Date.now() + SETTLE_TIMEOUT_MS;
      do {
        if (Date.now() > deadline) {
          throw new Error(`Requests were still active after ${SETTLE_TIMEOUT_MS} ms.`);
        }
        await sleep(POLL_INTERVAL_MS);
        await waitForIdleFrame(page);
      } while (!isQuiet());
    },
  };
}
