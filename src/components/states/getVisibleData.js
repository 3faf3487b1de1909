const ACCESS_LOST_STATUSES = [403, 404];

/**
 * Returns the data of an RTK Query result that may be displayed. Cached data survives a failed
 * refetch, unless the server answered that the resource is gone or forbidden.
 */
export const getVisibleData = (query, keepsPreviousData) => {
  if (query.isError) {
    return ACCESS_LOST_STATUSES.includes(query.error?.status) ? undefined : query.currentData;
  }
  return keepsPreviousData ? query.data : query.currentData;
};
