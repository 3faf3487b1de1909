import { createTestServices } from '../../test/support/createTestServices';
import { ApiError } from './httpClient';
import { createSession } from './session';

const TOKENS = { accessToken: 'access', refreshToken: 'next', expiresIn: 900, user: { id: 'u' } };
const REQUEST = { url: '/account' };

const createSignedInSession = async () => {
  const { tokenStorage } = createTestServices().services;
  await tokenStorage.saveTokens({ refreshToken: 'stored' });
  const sendRequest = jest.fn(async () => TOKENS);
  const onEnded = jest.fn();
  const session = createSession({ sendRequest, tokenStorage, onEnded, onUserReceived: jest.fn() });
  const countRefreshes = () =>
    sendRequest.mock.calls.filter(([{ url }]) => url === '/auth/refresh').length;
  return { session, sendRequest, tokenStorage, onEnded, countRefreshes };
};

/** Makes the next request pending, and resolves to its `{resolve, reject}` once it is sent. */
const holdNextRequest = (sendRequest) =>
  new Promise((resolveSent) => {
    sendRequest.mockImplementationOnce(
      () => new Promise((resolve, reject) => resolveSent({ resolve, reject })),
    );
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('concurrent first requests share one refresh', async () => {
  const { session, sendRequest, countRefreshes } = await createSignedInSession();
  await Promise.all([1, 2, 3].map(() => session.sendAuthorizedRequest(REQUEST)));

  expect(countRefreshes()).toBe(1);
  expect(sendRequest).toHaveBeenLastCalledWith({ ...REQUEST, token: 'access' });
});

test.each([
  [800, 1],
  [850, 2],
])('after %i of 900 seconds the refresh count is %i', async (elapsedSeconds, expectedCount) => {
  const { session, countRefreshes } = await createSignedInSession();
  await session.getAccessToken();
  jest.advanceTimersByTime(elapsedSeconds * 1000);
  await session.getAccessToken();

  expect(countRefreshes()).toBe(expectedCount);
});

test('a refresh whose response was lost is repeated with the same token', async () => {
  const { session, sendRequest } = await createSignedInSession();
  sendRequest.mockRejectedValueOnce(new ApiError({ status: null, code: 'network' }));
  await expect(session.getAccessToken()).rejects.toThrow(ApiError);
  await session.getAccessToken();

  expect(sendRequest.mock.calls.map(([{ token }]) => token)).toEqual(['stored', 'stored']);
});

test.each([
  [401, true],
  [503, false],
  [null, false],
])('a failure with status %s ends the session: %s', async (status, expectedHasEnded) => {
  const { session, sendRequest, tokenStorage, onEnded } = await createSignedInSession();
  await session.getAccessToken();
  sendRequest.mockRejectedValueOnce(new ApiError({ status }));
  await expect(session.sendAuthorizedRequest(REQUEST)).rejects.toThrow(ApiError);

  expect(onEnded).toHaveBeenCalledTimes(Number(expectedHasEnded));
  expect((await tokenStorage.loadTokens()) === null).toBe(expectedHasEnded);
});

test('a refresh that completes after sign-out stores no token', async () => {
  const { session, sendRequest, tokenStorage } = await createSignedInSession();
  const heldRefresh = holdNextRequest(sendRequest);
  const accessToken = session.getAccessToken();
  const { resolve } = await heldRefresh;
  await session.signOut();
  resolve(TOKENS);

  await expect(accessToken).rejects.toThrow(ApiError);
  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('a late 401 from an earlier session does not end the next one', async () => {
  const { session, sendRequest, tokenStorage } = await createSignedInSession();
  await session.getAccessToken();
  const heldRequest = holdNextRequest(sendRequest);
  const response = session.sendAuthorizedRequest(REQUEST);
  const { reject } = await heldRequest;
  await session.start({ ...TOKENS, refreshToken: 'other' });
  reject(new ApiError({ status: 401 }));

  await expect(response).rejects.toThrow(ApiError);
  expect(await tokenStorage.loadTokens()).toEqual({ refreshToken: 'other' });
});
