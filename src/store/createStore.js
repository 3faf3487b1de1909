import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { baseApi, CACHE_PERSIST_KEY } from '../api/baseApi';
import scoreQueueReducer from '../features/scoring/queue/scoreQueueSlice';
import { createCacheStorage } from './cacheStorage';
import connectionReducer from './connectionSlice';
import { eraseInaccessibleData } from './eraseInaccessibleData';
import { featureReducers } from './featureReducers';
import preferencesReducer from './preferencesSlice';
import sessionReducer, { signedOut } from './sessionSlice';

/** Increment when a response changes incompatibly. A cache of another version is discarded. */
const CACHE_VERSION = 1;
/** Increment, with a `migrate` option, when the shape of a persisted slice changes. */
const STATE_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 100;

const resetOnSignOut = (reducer) => (state, action) =>
  reducer(signedOut.match(action) ? undefined : state, action);

/**
 * RTK Query removes an unsubscribed query when its tag is invalidated or the app reconnects.
 * The app needs that data offline, and every query refetches on mount, so the removal is dropped.
 */
const keepCachedQueries = () => (next) => (action) =>
  baseApi.internalActions.removeQueryResult.match(action) ? action : next(action);

const createRootReducer = (storage) => {
  const cacheConfig = {
    key: CACHE_PERSIST_KEY,
    version: CACHE_VERSION,
    storage: createCacheStorage(storage),
    whitelist: ['queries', 'provided'],
    serialize: false,
    deserialize: false,
    stateReconciler: false,
    throttle: CACHE_WRITE_INTERVAL_MS,
    timeout: 0,
    migrate: async (state) => (state?._persist.version === CACHE_VERSION ? state : undefined),
  };
  const stateConfig = {
    key: 'state',
    version: STATE_VERSION,
    storage,
    whitelist: ['session', 'preferences', ...Object.keys(featureReducers)],
    timeout: 0,
  };
  const resettableReducers = Object.entries(featureReducers).map(([key, reducer]) => [
    key,
    resetOnSignOut(reducer),
  ]);

  return persistReducer(
    stateConfig,
    combineReducers({
      [baseApi.reducerPath]: persistReducer(cacheConfig, eraseInaccessibleData(baseApi.reducer)),
      connection: connectionReducer,
      preferences: preferencesReducer,
      scoreQueue: scoreQueueReducer,
      session: sessionReducer,
      ...Object.fromEntries(resettableReducers),
    }),
  );
};

export const createStore = ({ storage, extraArgument }) =>
  configureStore({
    reducer: createRootReducer(storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keepCachedQueries, baseApi.middleware),
  });
