import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { baseQuery } from './baseQuery';
import { TAG_TYPES } from './tagTypes';

export const CACHE_PERSIST_KEY = 'cache';

/** The generated endpoints are injected into this API; each feature's `api.js` adds their tags. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
  // Cached data is what the app shows offline. `cacheStorage` bounds it by size instead of by age.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // With the default, one request that waits for its timeout delays every invalidation.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action) =>
    action.type === REHYDRATE && action.key === CACHE_PERSIST_KEY ? action.payload : undefined,
});
