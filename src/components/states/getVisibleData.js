/**
 * Returns the data of an RTK Query result that may be displayed. After a failure that is only the
 * cache's: the hook's `data` also retains what a 403 or 404 has erased from the cache.
 */
export const getVisibleData = (query, keepsPreviousData) =>
  keepsPreviousData && !query.error ? query.data : query.currentData;
