const { once } = require('node:events');
const http = require('node:http');
const { HOST } = require('./settings');

/** Listens on `port` (0 for a free one). The caller adds the `request` listener. */
async function startHttpServer(port = 0) {
  const server = http.createServer();
  // closeAllConnections() omits upgraded connections.
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    server,
    url: `http://${HOST}:${server.address().port}`,
    async stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
}

module.exports = { startHttpServer };
