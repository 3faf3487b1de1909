const SESSION_PATH_PATTERN = /^\/(account$|auth\/)/;
const SERVER_ERROR = { code: 'internal_server_error', message: 'Internal server error.' };

export const isApiRequest = (request) => ['fetch', 'xhr'].includes(request.resourceType());

const isSessionRequest = ({ url }) => SESSION_PATH_PATTERN.test(new URL(url).pathname);

/** A state applies to each GET, and to the session's requests only with `interceptsSession`. */
export const isAffectedByState = (request, { interceptsSession = false }) =>
  isSessionRequest(request) ? interceptsSession : request.method === 'GET';

const removeItems = (body) =>
  body.items ? { ...body, items: [], nextCursor: null, unreadCount: 0 } : body;

// The app follows the account's language, so a variant needs no account of its own.
function replaceLanguage(body, language) {
  if (body.user) {
    return { ...body, user: { ...body.user, language } };
  }
  return body.language ? { ...body, language } : body;
}

/**
 * Makes the API answer as the `state` and `language` of `getOptions()` require. It uses the
 * DevTools `session`, because `page.route` disables the HTTP cache and with it V8's code cache,
 * which triples the time that the app takes to start.
 */
export async function interceptApi(session, getOptions) {
  const sendJson = (requestId, responseCode, body) =>
    session.send('Fetch.fulfillRequest', {
      requestId,
      responseCode,
      responseHeaders: [{ name: 'Content-Type', value: 'application/json' }],
      body: Buffer.from(JSON.stringify(body)).toString('base64'),
    });

  async function rewriteJson(requestId, rewriteBody) {
    const { body, base64Encoded } = await session.send('Fetch.getResponseBody', { requestId });
    const text = Buffer.from(body, base64Encoded ? 'base64' : 'utf8').toString();
    await sendJson(requestId, 200, rewriteBody(JSON.parse(text)));
  }

  async function handleResponse({ requestId, request, responseStatusCode }) {
    const options = getOptions();
    const state = isAffectedByState(request, options) ? options.state : 'content';
    const hasBody = responseStatusCode === 200;
    if (state === 'loading') {
      // A request that is never answered keeps its screen loading.
      return;
    }
    if (state === 'error') {
      await sendJson(requestId, 500, SERVER_ERROR);
    } else if (hasBody && state === 'empty') {
      await rewriteJson(requestId, removeItems);
    } else if (hasBody && isSessionRequest(request)) {
      await rewriteJson(requestId, (body) => replaceLanguage(body, options.language));
    } else {
      await session.send('Fetch.continueRequest', { requestId });
    }
  }

  // The commands fail when the app has aborted the request or has been stopped meanwhile.
  session.on('Fetch.requestPaused', (event) => handleResponse(event).catch(() => {}));
  await session.send('Fetch.enable', {
    patterns: [{ resourceType: 'XHR', requestStage: 'Response' }],
  });
}
