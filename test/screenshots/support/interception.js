const SESSION_PATH_PATTERN = /^\/(account$|auth\/)/;
const SERVER_ERROR = { code: 'internal_server_error', message: 'Internal server error.' };

export const isApiRequest = (request) => ['fetch', 'xhr'].includes(request.resourceType());

async function rewriteJsonResponse(route, rewriteBody) {
  const response = await route.fetch();
  const isJson = response.ok() && response.headers()['content-type']?.includes('json');
  const text = isJson ? await response.text() : '';
  await route.fulfill({ response, ...(text && { json: rewriteBody(JSON.parse(text)) }) });
}

const STATE_HANDLERS = {
  // A request that is never answered keeps its screen loading.
  loading: () => {},
  error: (route) => route.fulfill({ status: 500, json: SERVER_ERROR }),
  empty: (route) =>
    rewriteJsonResponse(route, (body) =>
      body.items ? { ...body, items: [], nextCursor: null, unreadCount: 0 } : body,
    ),
};

// The app follows the account's language, so a variant needs no account of its own.
function replaceLanguage(body, language) {
  if (body.user) {
    return { ...body, user: { ...body.user, language } };
  }
  return body.language ? { ...body, language } : body;
}

const isSessionRequest = (request) => SESSION_PATH_PATTERN.test(new URL(request.url()).pathname);

/** A state applies to each GET, and to the session's requests only with `interceptsSession`. */
export const isAffectedByState = (request, { interceptsSession = false }) =>
  isSessionRequest(request) ? interceptsSession : request.method() === 'GET';

/** Makes the API answer as the `state` and `language` of `options` require. */
export const interceptApi = (page, options) =>
  page.route(
    ({ pathname }) => !pathname.startsWith('/__dev/'),
    (route, request) => {
      if (!isApiRequest(request)) {
        return route.fallback();
      }
      if (options.state in STATE_HANDLERS && isAffectedByState(request, options)) {
        return STATE_HANDLERS[options.state](route);
      }
      return isSessionRequest(request)
        ? rewriteJsonResponse(route, (body) => replaceLanguage(body, options.language))
        : route.fallback();
    },
  );
