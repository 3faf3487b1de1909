import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFailingHandler } from '../../test/support/handlers';
import { createTestRuntime } from '../../test/support/runtime';
import { generatedApi } from '../api/generated/endpoints';
import { selectCurrentUserId, selectIsSignedIn } from './sessionSlice';

const { endpoints, util } = generatedApi.enhanceEndpoints({
  endpoints: { listEvents: { providesTags: ['EventList'] } },
});

const EMPTY_LIST = { items: [], nextCursor: null };

const getCachedList = ({ store }) => endpoints.listEvents.select({})(store.getState()).data;

const listOperations = ({ fakeApi }) => fakeApi.requests.map(({ operationId }) => operationId);

/** Fetches the list and unsubscribes, as a screen that was opened and closed does. */
const visitList = async ({ dispatch }) => {
  const subscription = dispatch(endpoints.listEvents.initiate({}));
  await subscription;
  subscription.unsubscribe();
};

const refetchList = ({ dispatch }) =>
  dispatch(endpoints.listEvents.initiate({}, { forceRefetch: true }));

test('a visited list is readable offline after a restart', async () => {
  const runtime = await createTestRuntime();
  await visitList(runtime);
  runtime.controls.network.setConnected(false);
  const restarted = await runtime.restartRuntime();
  await refetchList(restarted);

  expect(getCachedList(restarted)).toEqual(EMPTY_LIST);
});

describe.each([
  [403, 'forbidden'],
  [404, 'not_found'],
])('after a %s and then an offline refetch', (status, code) => {
  let runtime;

  beforeEach(async () => {
    runtime = await createTestRuntime();
    await visitList(runtime);
    await runtime.persistor.flush();
    runtime.fakeApi.handlers.listEvents = createFailingHandler(status, code);
    await refetchList(runtime);
    runtime.controls.network.setConnected(false);
    await refetchList(runtime);
  });

  test('the list is gone', () => {
    expect(getCachedList(runtime)).toBeUndefined();
  });

  test('the list is gone after a restart', async () => {
    expect(getCachedList(await runtime.restartRuntime())).toBeUndefined();
  });

  test('the list returns when access does', async () => {
    runtime.fakeApi.handlers.listEvents = () => EMPTY_LIST;
    runtime.controls.network.setConnected(true);

    await waitFor(() => expect(getCachedList(runtime)).toEqual(EMPTY_LIST));
  });
});

test("a captive portal's 403 keeps the cached list", async () => {
  const runtime = await createTestRuntime();
  await visitList(runtime);
  runtime.fakeApi.handlers.listEvents = createFailingHandler(403);
  await refetchList(runtime);

  expect(getCachedList(runtime)).toEqual(EMPTY_LIST);
});

test('invalidation keeps a list that has no subscriber', async () => {
  const runtime = await createTestRuntime();
  await visitList(runtime);
  runtime.dispatch(util.invalidateTags(['EventList']));

  expect(getCachedList(runtime)).toEqual(EMPTY_LIST);
});

test('a query that is invalidated while pending is fetched again', async () => {
  const runtime = await createTestRuntime();
  const subscription = runtime.dispatch(endpoints.listEvents.initiate({}));
  await subscription;
  runtime.fakeApi.handlers.listEvents = jest
    .fn(() => EMPTY_LIST)
    .mockImplementationOnce(() => {
      runtime.dispatch(util.invalidateTags(['EventList']));
      return EMPTY_LIST;
    });
  await subscription.refetch();

  await waitFor(() => expect(runtime.fakeApi.handlers.listEvents).toHaveBeenCalledTimes(2));
});

test('sign-out clears the stored cache and the user', async () => {
  const runtime = await createTestRuntime();
  await visitList(runtime);
  await runtime.persistor.flush();
  await runtime.session.signOut();
  const restarted = await runtime.restartRuntime();

  expect(getCachedList(restarted)).toBeUndefined();
  expect(selectCurrentUserId(restarted.store.getState())).toBeNull();
});

test('a write is refused offline without a request', async () => {
  const runtime = await createTestRuntime();
  runtime.controls.network.setConnected(false);
  const { error } = await runtime.dispatch(endpoints.updateAccount.initiate({ body: {} }));

  expect(error.code).toBe('offline');
  expect(listOperations(runtime)).not.toContain('updateAccount');
});

test.each([
  ['reconnect', ({ controls }) => [false, true].forEach(controls.network.setConnected)],
  ['resume', () => AppState.addEventListener.mock.lastCall[1]('active')],
])('a %s refreshes the token, then refetches', async (_, triggerEvent) => {
  const runtime = await createTestRuntime();
  await runtime.dispatch(endpoints.listEvents.initiate({}));
  runtime.fakeApi.requests.length = 0;
  triggerEvent(runtime);

  await waitFor(() => expect(listOperations(runtime)).toEqual(['refreshTokens', 'listEvents']));
});

test('an inaccessible keychain at launch keeps the user signed in', async () => {
  const runtime = await createTestRuntime();
  jest.spyOn(runtime.services.tokenStorage, 'loadTokens').mockRejectedValue(new Error('Locked.'));

  const { store } = await runtime.restartRuntime();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
