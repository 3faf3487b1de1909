const express = require('express');
const Metro = require('metro');
const config = require('./metro.config');

const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true&minify=false';

/** Starts Metro in watch mode. Its router serves the bundle and a stream of file change events. */
async function startMetroRouter() {
  const { middleware, metroServer, end } = await Metro.createConnectMiddleware(config, {
    waitForBundler: true,
    watch: true,
  });
  const watcher = metroServer.getBundler().getBundler().getWatcher();

  function sendBundle(request, response, next) {
    request.url = BUNDLE_URL;
    middleware(request, response, next);
  }

  function streamChanges(_request, response) {
    const sendChange = () => response.write('data: change\n\n');
    response.type('text/event-stream').flushHeaders();
    watcher.on('change', sendChange);
    response.on('close', () => watcher.off('change', sendChange));
  }

  const router = express
    .Router()
    .get('/__dev/bundle.js', sendBundle)
    .get('/dev/index.map', middleware)
    .get('/__dev/changes', streamChanges);
  return { router, stop: end };
}

module.exports = { startMetroRouter };
