const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/**
 * Returns `{ get, post, put, patch, delete }`, each `(path, body?) => responseBody` and throwing
 * on an error status, and `sendRequest(method, path, body?) => { status, body }`, which does not.
 */
function createApiClient({ apiUrl, accessToken }) {
  async function sendRequest(method, path, requestBody) {
    const { body, headers } = encodeBody(requestBody);
    const response = await fetch(apiUrl + path, {
      method: method.toUpperCase(),
      body,
      headers: { ...headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  }

  async function fetchBody(method, path, requestBody) {
    const { status, body } = await sendRequest(method, path, requestBody);
    if (status >= 400) {
      throw new Error(
        `${method.toUpperCase()} ${path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  const methods = HTTP_METHODS.map((method) => [
    method,
    (path, body) => fetchBody(method, path, body),
  ]);
  return { ...Object.fromEntries(methods), sendRequest };
}

module.exports = { createApiClient };
