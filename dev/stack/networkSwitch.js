const { randomUUID } = require('node:crypto');
const express = require('express');

const DEVICE_COOKIE = 'previewDevice';
const DEVICE_COOKIE_PATTERN = new RegExp(`${DEVICE_COOKIE}=([\\w-]+)`);

const getDeviceId = (request) => request.headers.cookie?.match(DEVICE_COOKIE_PATTERN)?.[1];

/**
 * Cuts one browser profile off from the API, as a lost connection does to a phone. Unlike the
 * browser's offline mode, it lets the page reload, which simulates a restart while offline.
 */
function createNetworkSwitch() {
  const offlineDeviceIds = new Set();
  const deviceIdsByWebSocket = new Map();

  function assignDeviceId(request, response, next) {
    if (!getDeviceId(request) && request.get('Sec-Fetch-Mode') === 'navigate') {
      response.cookie(DEVICE_COOKIE, randomUUID());
    }
    next();
  }

  function disconnectDevice(deviceId) {
    offlineDeviceIds.add(deviceId);
    for (const [socket, socketDeviceId] of deviceIdsByWebSocket) {
      if (socketDeviceId === deviceId) {
        socket.destroy();
      }
    }
  }

  function updateConnection(request, response) {
    if (request.body.isConnected) {
      offlineDeviceIds.delete(getDeviceId(request));
    } else {
      disconnectDevice(getDeviceId(request));
    }
    response.sendStatus(204);
  }

  return {
    router: express
      .Router()
      .use(assignDeviceId)
      .put('/__dev/network', express.json(), updateConnection),
    isOffline: (request) => offlineDeviceIds.has(getDeviceId(request)),
    trackWebSocket(request) {
      deviceIdsByWebSocket.set(request.socket, getDeviceId(request));
      request.socket.on('close', () => deviceIdsByWebSocket.delete(request.socket));
    },
  };
}

module.exports = { createNetworkSwitch };
