const MIN_DELAY_MS = 1000;

/** Doubles with each earlier failure, from one second to `maxDelayMs`. */
export const getBackoffDelay = (failureCount, maxDelayMs) =>
  Math.min(MIN_DELAY_MS * 2 ** failureCount, maxDelayMs);
