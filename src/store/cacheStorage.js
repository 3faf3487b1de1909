import { applyPatch, createPatch } from './jsonPatch';

export const MAX_CACHE_LENGTH = 4000000;
export const MAX_ENTRY_COUNT = 300;
// Android reads a database row through a window of 2 MB.
const MAX_ENTRY_LENGTH = 1800000;
// A patch that outgrows this fraction of its snapshot is replaced by a new snapshot.
const MAX_PATCH_RATIO = 0.1;
const INDEX_KEY = 'cache:index';

const getEntryKey = (cacheKey) => `cache:entry:${cacheKey}`;
const getPatchKey = (cacheKey) => `cache:patch:${cacheKey}`;

/** An entry is stored as fulfilled even during a refetch, since other states are not rehydrated. */
const buildEntry = (query, tags) => ({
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
 * Returns the record of `entry`, and the `patchText` or `snapshotText` to write for it. A record
 * describes a stored entry: its last whole `snapshot`, its current `data` and their lengths.
 */
const serializeEntry = (entry, record) => {
  const { data } = entry.query;
  if (record) {
    const patchText = JSON.stringify(createPatch(record.snapshot, entry));
    if (patchText.length <= record.snapshotLength * MAX_PATCH_RATIO) {
      return { patchText, record: { ...record, data, patchLength: patchText.length } };
    }
  }
  const snapshotText = JSON.stringify(entry);
  return {
    snapshotText,
    record: { snapshot: entry, data, snapshotLength: snapshotText.length, patchLength: 0 },
  };
};

/**
 * A redux-persist storage engine for the RTK Query state, used with `serialize: false`.
 * Each query has its own storage key and is written only when its data changes. A small change,
 * such as a score in a large bracket, is written as a patch beside it. Beyond the size bounds,
 * the least recently fetched queries are dropped.
 */
export const createCacheStorage = (storage) => {
  let storedKeys = new Set();
  let storedIndex = null;
  // By cache key. A query that exceeded the bounds has a record and is not in `storedKeys`.
  const records = new Map();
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
      const [snapshotText, patchText] = await Promise.all([
        storage.getItem(getEntryKey(cacheKey)),
        storage.getItem(getPatchKey(cacheKey)),
      ]);
      if (snapshotText) {
        const snapshot = JSON.parse(snapshotText);
        const { query, tags } = patchText ? applyPatch(snapshot, JSON.parse(patchText)) : snapshot;
        state.queries[cacheKey] = query;
        state.provided.keys[cacheKey] = tags;
        records.set(cacheKey, {
          snapshot,
          data: query.data,
          snapshotLength: snapshotText.length,
          patchLength: patchText?.length ?? 0,
        });
      }
    };
    await Promise.all(cacheKeys.map(readEntry));
    return state;
  };

  /** Returns the cache keys within the bounds, and the texts of those that need a write. */
  const planWrite = ({ queries, provided }) => {
    const newestFirst = Object.entries(queries)
      .filter(([, query]) => query.data !== undefined)
      .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
      .slice(0, MAX_ENTRY_COUNT);
    const keptKeys = new Set();
    const changes = new Map();
    let totalLength = 0;

    for (const [cacheKey, query] of newestFirst) {
      const isStored = storedKeys.has(cacheKey);
      const serialize = () => {
        const entry = buildEntry(query, provided?.keys[cacheKey] ?? []);
        const { record, ...texts } = serializeEntry(entry, isStored ? records.get(cacheKey) : null);
        records.set(cacheKey, record);
        return texts;
      };
      const texts = records.get(cacheKey)?.data === query.data ? null : serialize();
      const { snapshotLength, patchLength } = records.get(cacheKey);
      const length = snapshotLength + patchLength;
      if (snapshotLength <= MAX_ENTRY_LENGTH && totalLength + length <= MAX_CACHE_LENGTH) {
        totalLength += length;
        keptKeys.add(cacheKey);
        if (texts || !isStored) {
          changes.set(cacheKey, texts ?? serialize());
        }
      }
    }
    return { keptKeys, changes };
  };

  const writeEntry = async (cacheKey, { patchText, snapshotText }) => {
    if (patchText) {
      await storage.setItem(getPatchKey(cacheKey), patchText);
      return;
    }
    // In this order, an interrupted write never pairs a snapshot with another snapshot's patch.
    await storage.removeItem(getPatchKey(cacheKey));
    await storage.setItem(getEntryKey(cacheKey), snapshotText);
  };

  const removeEntry = async (cacheKey) => {
    records.delete(cacheKey);
    await storage.removeItem(getPatchKey(cacheKey));
    await storage.removeItem(getEntryKey(cacheKey));
  };

  const writeState = async (state) => {
    const { keptKeys, changes } = planWrite(state);
    await Promise.all(
      [...storedKeys].filter((cacheKey) => !keptKeys.has(cacheKey)).map(removeEntry),
    );
    storedKeys = keptKeys;

    // The index is written before new entries, so that an interrupted write orphans none.
    const index = JSON.stringify({ cacheKeys: [...keptKeys].sort(), _persist: state._persist });
    if (index !== storedIndex) {
      await storage.setItem(INDEX_KEY, index);
      storedIndex = index;
    }
    await Promise.all([...changes].map(([cacheKey, texts]) => writeEntry(cacheKey, texts)));
  };

  const setItem = (key, state) => {
    const snapshot = { ...state };
    const write = lastWrite.then(() => writeState(snapshot));
    // After a failure the stored entries are unknown, so the next write repeats all of them.
    lastWrite = write.catch(() => records.clear());
    return write;
  };

  return { getItem, setItem };
};
