import { isApiRequest } from './interception';

const QUIET_PERIOD_MS = 250;
const STILL_FRAME_COUNT = 4;
const MOTION_TIMEOUT_MS = 3000;
const SETTLE_TIMEOUT_MS = 30_000;

/** Waits for fonts, then for the layout passes that follow a change. */
export const waitForIdleFrame = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  });

/**
 * Runs in the page. Resolves after `frameCount` consecutive frames without a DOM change, a scroll
 * or a finite CSS animation, or after `timeout` ms of continuous motion.
 */
async function waitUntilStill({ frameCount, timeout }) {
  let stillFrameCount = 0;
  const recordMotion = () => {
    stillFrameCount = 0;
  };
  const isFiniteAndRunning = ({ playState, effect }) =>
    playState === 'running' && effect.getTiming().iterations !== Infinity;

  const observer = new window.MutationObserver(recordMotion);
  observer.observe(document, { subtree: true, childList: true, attributes: true });
  document.addEventListener('scroll', recordMotion, true);
  const deadline = Date.now() + timeout;
  while (stillFrameCount < frameCount && Date.now() < deadline) {
    stillFrameCount = document.getAnimations().some(isFiniteAndRunning) ? 0 : stillFrameCount + 1;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  document.removeEventListener('scroll', recordMotion, true);
}

/**
 * Tracks a page's requests. `waitUntilSettled` waits until they have paused and the screen is
 * still. `reset(predicate)` names the requests that never end, which do not count.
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
        await page.evaluate(waitUntilStill, {
          frameCount: STILL_FRAME_COUNT,
          timeout: MOTION_TIMEOUT_MS,
        });
        await waitForIdleFrame(page);
      } while (!isQuiet());
    },
  };
}
