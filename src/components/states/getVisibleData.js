import { isAccessError } from '../../api/errors';

/**
 * Returns the data of an RTK Query result that may be displayed. Cached data survives a failed
 * refetch, unless the server answered that the resource is gone or forbidden.
 */
export const getVisibleData = (query, keepsPreviousData) => {
  if (query.isError) {
    return isAccessError(query.error) ? undefined : query.currentData;
  }
  return keepsPreviousData ? query.data : query.currentData;
};
