export const MAX_CACHE_LENGTH = 4000000;
export const MAX_ENTRY_COUNT = 300;
// Android reads a database row through a window of 2 MB.
const MAX_ENTRY_LENGTH = 1800000;
const INDEX_KEY = 'cache:index';
const REVOKED_STATUSES = [403, 404];

const getEntryKey = (cacheKey) => `cache:entry:${cacheKey}`;

const isPersistable = (query) =>
  query.data !== undefined && !REVOKED_STATUSES.includes(query.error?.status);

/** An entry is stored as fulfilled even during a refetch, since other states are not rehydrated. */
const serializeEntry = (query, tags) =>
  JSON.stringify({
    tags,
    query: {
      status: 'fulfilled',
      endpointName: query.endpointName,
      originalArgs: query.originalArgs,
      requestId: query.requestId,
      startedTimeStamp: query.startedTimeStamp,
      fulfilledTimeStamp: query.fulfilledTimeStamp,
      data: query.data,
    },
  });

/**
 * A redux-persist storage engine for the RTK Query state, used with `serialize: false`.
 * Each query has its own storage key and is written only when its data changes. Beyond the size
 * bounds, the least recently fetched queries are dropped.
 */
export const createCacheStorage = (storage) => {
  let storedKeys = new Set();
  let storedIndex = null;
  // By cache key: the last data that was serialized, and its length.
  const measurements = new Map();
  let lastWrite = Promise.resolve();

  const getItem = async () => {
    storedIndex = await storage.getItem(INDEX_KEY);
    if (!storedIndex) {
      return undefined;
    }
    const { cacheKeys, _persist } = JSON.parse(storedIndex);
    storedKeys = new Set(cacheKeys);
    const state = { queries: {}, provided: { keys: {} }, mutations: {}, _persist };
    const readEntry = async (cacheKey) => {
      const text = await storage.getItem(getEntryKey(cacheKey));
      if (text) {
        const { query, tags } = JSON.parse(text);
        state.queries[cacheKey] = query;
        state.provided.keys[cacheKey] = tags;
        measurements.set(cacheKey, { data: query.data, length: text.length });
      }
    };
    await Promise.all(cacheKeys.map(readEntry));
    return state;
  };

  /** Returns the cache keys within the bounds, and the text of those that need a write. */
  const planWrite = ({ queries, provided }) => {
    const newestFirst = Object.entries(queries)
      .filter(([, query]) => isPersistable(query))
      .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
      .slice(0, MAX_ENTRY_COUNT);
    const keptKeys = new Set();
    const changedTexts = new Map();
    let totalLength = 0;

    for (const [cacheKey, query] of newestFirst) {
      const serialize = () => serializeEntry(query, provided?.keys[cacheKey] ?? []);
      const text = measurements.get(cacheKey)?.data === query.data ? null : serialize();
      if (text) {
        measurements.set(cacheKey, { data: query.data, length: text.length });
      }
      const { length } = measurements.get(cacheKey);
      if (length <= MAX_ENTRY_LENGTH && totalLength + length <= MAX_CACHE_LENGTH) {
        totalLength += length;
        keptKeys.add(cacheKey);
        if (text || !storedKeys.has(cacheKey)) {
          changedTexts.set(cacheKey, text ?? serialize());
        }
      }
    }
    return { keptKeys, changedTexts };
  };

  const writeState = async (state) => {
    const { keptKeys, changedTexts } = planWrite(state);
    const droppedKeys = [...storedKeys].filter((cacheKey) => !keptKeys.has(cacheKey));
    await Promise.all(droppedKeys.map((cacheKey) => storage.removeItem(getEntryKey(cacheKey))));
    droppedKeys.forEach((cacheKey) => measurements.delete(cacheKey));
    storedKeys = keptKeys;

    // The index is written before new entries, so that an interrupted write orphans none.
    const index = JSON.stringify({ cacheKeys: [...keptKeys].sort(), _persist: state._persist });
    if (index !== storedIndex) {
      await storage.setItem(INDEX_KEY, index);
      storedIndex = index;
    }
    await Promise.all(
      [...changedTexts].map(([cacheKey, text]) => storage.setItem(getEntryKey(cacheKey), text)),
    );
  };

  const setItem = (key, state) => {
    const snapshot = { ...state };
    const write = lastWrite.then(() => writeState(snapshot));
    // After a failure the stored entries are unknown, so the next write repeats all of them.
    lastWrite = write.catch(() => measurements.clear());
    return write;
  };

  return { getItem, setItem };
};
