export const OUT_OF_VIEW_MS = 1500;

/**
 * The camera reports a code many times a second. The returned function is true once each time
 * that `value` comes into view.
 */
export const createScanFilter = () => {
  const lastSeenTimes = new Map();

  return (value, currentTime = Date.now()) => {
    const lastSeenTime = lastSeenTimes.get(value) ?? -Infinity;
    lastSeenTimes.set(value, currentTime);
    return currentTime - lastSeenTime > OUT_OF_VIEW_MS;
  };
};
