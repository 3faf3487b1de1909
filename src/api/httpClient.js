import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

/** A failed request. `details` is serializable: `{status, code, message, ...body}`. */
export class ApiError extends Error {
  constructor(details) {
    super(details.message);
    this.name = 'ApiError';
    this.details = details;
  }
}

const getErrorDetails = ({ response, code, message }) => {
  if (!response) {
    const isTimeout = code === axios.AxiosError.ETIMEDOUT;
    return { status: null, code: isTimeout ? 'timeout' : 'network', message };
  }
  // A proxy in front of the server can respond with HTML instead of the error schema.
  const body = response.data?.code ? response.data : { code: 'http_error', message };
  return { ...body, status: response.status };
};

/**
 * Returns a function that sends one request and resolves to its body or throws `ApiError`.
 * A request is an axios configuration plus `body` and `token`.
 */
export const createHttpClient = ({ apiUrl, httpAdapter }) => {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });

  return async ({ body, headers, token, ...requestConfig }) => {
    try {
      const response = await client.request({
        ...requestConfig,
        data: body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          // React Native rejects a FormData body under axios's default content type.
          ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
          ...headers,
        },
      });
      return response.data;
    } catch (error) {
      throw axios.isAxiosError(error) ? new ApiError(getErrorDetails(error)) : error;
    }
  };
};
