import { createTestServices } from '../../test/support/createTestServices';
import { createCacheStorage, MAX_CACHE_LENGTH, MAX_ENTRY_COUNT } from './cacheStorage';

const buildQuery = (data, overrides) => ({
  status: 'fulfilled',
  fulfilledTimeStamp: 1,
  data,
  ...overrides,
});

const buildState = (queries) => ({ queries, provided: { keys: {} }, _persist: { version: 1 } });

const buildQueries = (count, data) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `query${index}`,
      buildQuery(data, { fulfilledTimeStamp: index }),
    ]),
  );

const createCache = () => {
  const { storage } = createTestServices().services;
  const cacheStorage = createCacheStorage(storage);
  return {
    storage,
    writeQueries: (queries) => cacheStorage.setItem('', buildState(queries)),
    readQueries: async () => (await createCacheStorage(storage).getItem()).queries,
  };
};

test('a change to one query writes only that query', async () => {
  const { storage, writeQueries } = createCache();
  const list = buildQuery({ items: [1] });
  await writeQueries({ list, bracket: buildQuery({ revision: 1 }) });
  const setItem = jest.spyOn(storage, 'setItem');
  await writeQueries({ list, bracket: buildQuery({ revision: 2 }) });

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['cache:entry:bracket']);
});

test.each(['pending', 'rejected'])('a %s refetch is restored as fulfilled', async (status) => {
  const { writeQueries, readQueries } = createCache();
  await writeQueries({ list: buildQuery([1], { status }) });

  expect((await readQueries()).list).toMatchObject({ status: 'fulfilled', data: [1] });
});

test('a query whose data was erased is removed', async () => {
  const { storage, writeQueries } = createCache();
  await writeQueries({ event: buildQuery({}) });
  await writeQueries({ event: buildQuery(undefined, { status: 'rejected' }) });

  expect(await storage.getItem('cache:entry:event')).toBeNull();
});

test('beyond the entry limit the oldest query is dropped', async () => {
  const { writeQueries, readQueries } = createCache();
  await writeQueries(buildQueries(MAX_ENTRY_COUNT + 1, []));
  const cacheKeys = Object.keys(await readQueries());

  expect(cacheKeys).toHaveLength(MAX_ENTRY_COUNT);
  expect(cacheKeys).not.toContain('query0');
});

test('beyond the length limit the oldest queries are dropped', async () => {
  const { writeQueries, readQueries } = createCache();
  await writeQueries(buildQueries(5, 'x'.repeat(MAX_CACHE_LENGTH / 4)));

  expect(Object.keys(await readQueries()).sort()).toEqual(['query2', 'query3', 'query4']);
});

test('a query whose write failed is written again', async () => {
  const { storage, writeQueries, readQueries } = createCache();
  await writeQueries({ list: buildQuery([1]) });
  const queries = { list: buildQuery([2]) };
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(writeQueries(queries)).rejects.toThrow('The disk is full.');
  await writeQueries(queries);

  expect((await readQueries()).list.data).toEqual([2]);
});

describe('with a large stored query', () => {
  const matches = Array.from({ length: 500 }, (_, number) => ({ number, score: null }));
  const buildBracket = (scoredCount) => ({
    bracket: buildQuery({
      matches: matches.map((match) =>
        match.number < scoredCount ? { ...match, score: 2 } : match,
      ),
    }),
  });
  let cache;

  beforeEach(async () => {
    cache = createCache();
    await cache.writeQueries(buildBracket(0));
  });

  test('a change to one row writes only a short patch', async () => {
    const setItem = jest.spyOn(cache.storage, 'setItem').mockClear();
    await cache.writeQueries(buildBracket(1));

    expect(setItem.mock.calls.map(([, text]) => text).join('').length).toBeLessThan(100);
  });

  test('consecutive small changes are all restored', async () => {
    await cache.writeQueries(buildBracket(1));
    await cache.writeQueries(buildBracket(2));

    expect(await cache.readQueries()).toEqual(buildBracket(2));
  });

  test('a small change after a restart keeps the earlier ones', async () => {
    await cache.writeQueries(buildBracket(1));
    const restartedCache = createCacheStorage(cache.storage);
    await restartedCache.getItem();
    await restartedCache.setItem('', buildState(buildBracket(2)));

    expect(await cache.readQueries()).toEqual(buildBracket(2));
  });

  test('a large change discards the earlier patch', async () => {
    await cache.writeQueries(buildBracket(1));
    const queries = { bracket: buildQuery({ matches: matches.slice(1) }) };
    await cache.writeQueries(queries);

    expect(await cache.readQueries()).toEqual(queries);
  });

  test('removing the query removes its patch', async () => {
    await cache.writeQueries(buildBracket(1));
    await cache.writeQueries({});

    expect(await cache.storage.getItem('cache:patch:bracket')).toBeNull();
  });
});
