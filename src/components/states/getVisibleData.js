const ACCESS_LOST_STATUSES = [403, 404];

/** Whether the server answered that the resource is gone or forbidden. */
export const isAccessLost = (error) => ACCESS_LOST_STATUSES.includes(error?.status);

/**
 * Returns the data of an RTK Query result that may be displayed. Cached data survives a failed
 * refetch, unless access is lost.
 */
export const getVisibleData = (query, keepsPreviousData) => {
  if (query.isError) {
    return isAccessLost(query.error) ? undefined : query.currentData;
  }
  return keepsPreviousData ? query.data : query.currentData;
};
