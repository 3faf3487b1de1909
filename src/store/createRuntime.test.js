import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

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

test('a visited list is readable offline after a restart', async () => {
  const runtime = await createTestRuntime();
  await visitList(runtime);
  runtime.controls.network.setConnected(false);
  const restarted = await runtime.restartRuntime();
  await restarted.dispatch(endpoints.listEvents.initiate({}, { forceRefetch: true }));

  expect(getCachedList(restarted)).toEqual(EMPTY_LIST);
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
