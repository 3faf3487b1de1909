/** Thrown by a handler to respond with an error. A null `status` drops the response instead. */
export class FakeApiError extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}
