import { FakeApiError } from '../../dev/fakeApi/FakeApiError';

/** Returns a fake API handler that always fails. A null `status` sends no response. */
export const createFailingHandler = (status, code, details) => () => {
  throw new FakeApiError(status, code, details);
};

/**
 * Delays the next response of `operationId`, whose body is computed when the request arrives.
 * Resolves, once that request has arrived, to a function that sends the response.
 */
export const delayNextResponse = ({ handlers }, operationId) =>
  new Promise((resolveRequest) => {
    const handler = handlers[operationId];
    handlers[operationId] = (request) => {
      handlers[operationId] = handler;
      const body = JSON.stringify(handler(request));
      return new Promise((resolveResponse) =>
        resolveRequest(() => resolveResponse(JSON.parse(body))),
      );
    };
  });
