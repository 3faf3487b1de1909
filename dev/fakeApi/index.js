import { AxiosError } from 'axios';

import { createFakeSocket } from './createFakeSocket';
import { FakeApiError } from './FakeApiError';
import defaultHandlers from './handlers';
import { assertMatchesSchema, buildMinimalValue, findOperation, isListSchema } from './schemas';

const cloneJson = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

const createFallbackHandler =
  ({ method, responseSchema }) =>
  () => {
    if (method === 'get' && isListSchema(responseSchema)) {
      return buildMinimalValue(responseSchema);
    }
    throw new FakeApiError(404, 'not_found');
  };

const createAxiosError = ({ status, body }, config) =>
  status === null
    ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    : new AxiosError(body.message, AxiosError.ERR_BAD_RESPONSE, config, {}, { status, data: body });

/**
 * An in-memory API for Jest. `handlers` maps an operationId to a function of
 * `{params, query, body, token, state, user}` that returns the response body.
 * Responses are validated against openapi.json.
 */
export const createFakeApi = ({ user = null, handlers: handlerOverrides } = {}) => {
  const handlers = { ...defaultHandlers, ...handlerOverrides };
  const state = { user };
  const requests = [];
  const socket = createFakeSocket();

  const handleRequest = async (config) => {
    const operation = findOperation(config.method, config.url);
    if (!operation) {
      throw new Error(`openapi.json has no operation for ${config.method} ${config.url}`);
    }
    const { operationId, pathPattern, responseSchema, successStatus } = operation;
    const request = {
      operationId,
      params: { ...pathPattern.exec(config.url).groups },
      query: cloneJson(config.params) ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);

    const handler = handlers[operationId] ?? createFallbackHandler(operation);
    const data = cloneJson(await handler({ ...request, state, user: state.user }));
    if (responseSchema && data !== undefined) {
      assertMatchesSchema(responseSchema, data, `${operationId} response`);
    }
    return { status: successStatus, data: data ?? '', headers: {}, config };
  };

  const httpAdapter = (config) =>
    handleRequest(config).catch((error) => {
      throw error instanceof FakeApiError ? createAxiosError(error, config) : error;
    });

  return {
    services: { httpAdapter, createSocket: () => socket },
    handlers,
    state,
    requests,
    socket,
    emit: socket.receive,
    listRequests: (operationId) =>
      requests.filter((request) => request.operationId === operationId),
  };
};
