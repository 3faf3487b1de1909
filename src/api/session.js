import { ApiError } from './httpClient';

const EXPIRY_MARGIN_MS = 60000;

const createSignedOutError = () =>
  new ApiError({ status: 401, code: 'signed_out', message: 'The session has ended.' });

/**
 * Owns the tokens. The refresh token is in `tokenStorage`; the access token is only in memory,
 * so the first request after a launch always refreshes.
 */
export const createSession = ({ sendRequest, tokenStorage, onUserReceived, onEnded }) => {
  let accessToken = null;
  let refreshAt = 0;
  let pendingRefresh = null;
  // Incremented at sign-in and sign-out, so that a late response cannot affect the next session.
  let generation = 0;

  const startGeneration = () => {
    generation += 1;
    accessToken = null;
    pendingRefresh = null;
  };

  const storeTokens = async (tokens) => {
    const lifetimeMs = tokens.expiresIn * 1000;
    accessToken = tokens.accessToken;
    refreshAt = Date.now() + lifetimeMs - Math.min(EXPIRY_MARGIN_MS, lifetimeMs / 2);
    await tokenStorage.saveTokens({ refreshToken: tokens.refreshToken });
  };

  const start = async (tokens) => {
    startGeneration();
    await storeTokens(tokens);
    onUserReceived(tokens.user);
  };

  const end = async () => {
    startGeneration();
    onEnded();
    await tokenStorage.clearTokens();
  };

  /** Runs `task`, and ends the session in which it started if it fails with 401. */
  const endOnUnauthorized = async (task) => {
    const startedGeneration = generation;
    try {
      return await task();
    } catch (error) {
      if (error.details?.status === 401 && startedGeneration === generation) {
        await end();
      }
      throw error;
    }
  };

  const requestTokens = ({ refreshToken }) =>
    sendRequest({ url: '/auth/refresh', method: 'POST', token: refreshToken });

  const refreshTokens = async () => {
    const startedGeneration = generation;
    const assertSameSession = () => {
      if (startedGeneration !== generation) {
        throw createSignedOutError();
      }
    };
    const storedTokens = await tokenStorage.loadTokens();
    if (!storedTokens) {
      throw createSignedOutError();
    }
    const tokens = await requestTokens(storedTokens);
    assertSameSession();
    await storeTokens(tokens);
    assertSameSession();
    onUserReceived(tokens.user);
    return tokens.accessToken;
  };

  const getAccessToken = async () => {
    if (accessToken && Date.now() < refreshAt) {
      return accessToken;
    }
    if (!pendingRefresh) {
      const refresh = endOnUnauthorized(refreshTokens).finally(() => {
        if (pendingRefresh === refresh) {
          pendingRefresh = null;
        }
      });
      pendingRefresh = refresh;
    }
    return pendingRefresh;
  };

  const expireAccessToken = () => {
    refreshAt = 0;
  };

  const sendAuthorizedRequest = (request) =>
    endOnUnauthorized(async () => sendRequest({ ...request, token: await getAccessToken() }));

  const revokeTokens = async (storedTokens) => {
    const tokens = await requestTokens(storedTokens);
    await sendRequest({ url: '/auth/sign-out', method: 'POST', token: tokens.accessToken });
  };

  const signOut = async () => {
    const storedTokens = await tokenStorage.loadTokens();
    await end();
    // Signing out must work offline. If the revocation fails, no copy of the tokens remains.
    revokeTokens(storedTokens).catch(() => {});
  };

  return { start, signOut, getAccessToken, expireAccessToken, sendAuthorizedRequest };
};
