import { createNextState, isRejectedWithValue } from '@reduxjs/toolkit';

import { isAccessError } from '../api/errors';

/**
 * Wraps the RTK Query reducer, which keeps a query's data after any failure, so that a 403 or 404
 * erases it. Hiding it by the error would not last, since the next failure replaces the error.
 */
export const eraseInaccessibleData = (reducer) => (state, action) => {
  const nextState = reducer(state, action);
  const cacheKey = isRejectedWithValue(action) && action.meta.arg.queryCacheKey;
  if (!cacheKey || !isAccessError(nextState.queries[cacheKey]?.error)) {
    return nextState;
  }
  return createNextState(nextState, (draft) => {
    delete draft.queries[cacheKey].data;
    delete draft.queries[cacheKey].fulfilledTimeStamp;
  });
};
