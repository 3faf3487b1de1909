/**
 * Returns an `onQueryStarted` that calls `handleResponse(data, api, args)` after a success.
 * A failure is left to the caller of the endpoint.
 */
export const createResponseHandler = (handleResponse) => async (args, api) => {
  const { data } = await api.queryFulfilled.catch(() => ({}));
  if (data) {
    handleResponse(data, api, args);
  }
};
