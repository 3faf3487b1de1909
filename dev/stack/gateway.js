/**
 * The gateway serves the preview and proxies the API from one origin, so the server needs no CORS
 * configuration. The app's deep-link paths overlap the API's: a page navigation gets the app, and
 * any other request goes to the API.
 */
const path = require('node:path');
const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');
const { createNetworkSwitch } = require('./networkSwitch');
const { ROOT_DIRECTORY } = require('./settings');

const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/public');
const ASSET_PATH_PATTERN = /^\/__dev\/assets\/(.+\.(?:png|ttf))$/;
// Routes of the server that a browser navigates to.
const SERVER_PAGE_PATTERN = /^\/(auth|downloads)\//;

const isAppNavigation = (request) =>
  request.get('Sec-Fetch-Mode') === 'navigate' && !SERVER_PAGE_PATTERN.test(request.path);

function sendPage(response, fileName) {
  response.set('Cache-Control', 'no-store').sendFile(fileName, { root: PUBLIC_DIRECTORY });
}

// A browser cannot open the app's URL scheme, so a relay page hands such a link to the preview.
function redirectAppLinkToRelay({ headers }) {
  if (headers.location?.startsWith('roundcall://')) {
    headers.location = `/__dev/linkRelay.html?${new URLSearchParams({ url: headers.location })}`;
  }
}

/** `previewRouter` serves /__dev/bundle.js, and may take over any other request. */
function attachGateway(server, { apiUrl, previewRouter }) {
  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    on: { proxyRes: redirectAppLinkToRelay },
  });
  const networkSwitch = createNetworkSwitch();

  function forwardRequest(request, response, next) {
    if (networkSwitch.isOffline(request)) {
      request.socket.destroy();
    } else {
      apiProxy(request, response, next);
    }
  }

  function forwardUpgrade(request, socket, head) {
    if (networkSwitch.isOffline(request)) {
      socket.destroy();
    } else {
      networkSwitch.trackWebSocket(request);
      apiProxy.upgrade(request, socket, head);
    }
  }

  const application = express()
    .use(networkSwitch.router)
    .use(previewRouter)
    .get(ASSET_PATH_PATTERN, (request, response) =>
      response.sendFile(request.params[0], { root: ROOT_DIRECTORY }),
    )
    .use('/__dev', express.static(PUBLIC_DIRECTORY))
    .use((request, response, next) =>
      isAppNavigation(request) ? sendPage(response, 'app.html') : next(),
    )
    .use(forwardRequest);
  server.on('request', application).on('upgrade', forwardUpgrade);
}

module.exports = { attachGateway, isAppNavigation, sendPage };
