const fs = require('node:fs');
const path = require('node:path');
const getPort = require('get-port');
const { attachGateway } = require('./gateway');
const { startHttpServer } = require('./httpServer');
const { startIdentityProvider } = require('./identityProvider');
const { startMailbox } = require('./mailbox');
const {
  createServerEnvironment,
  isApiHealthy,
  runFlaskCommand,
  startApi,
  startWorker,
} = require('./serverProcesses');
const { HOST } = require('./settings');

async function startIdentityService(publicUrl, cleanups) {
  const provider = await startIdentityProvider({ redirectUri: `${publicUrl}/auth/idp/callback` });
  cleanups.add(provider.stop);
  return {
    OIDC_ISSUER: provider.issuer,
    OIDC_CLIENT_ID: provider.clientId,
    OIDC_CLIENT_SECRET: provider.clientSecret,
    OIDC_PROVIDER_NAME: 'Example ID',
  };
}

/**
 * Migrates the database, then starts the mail catcher, the API and the gateway, and optionally
 * the worker and the identity provider. Registers each service's shutdown with `cleanups`, so the
 * caller can also stop a stack that started only in part. A port of 0 selects a free one.
 */
async function startStack({
  cleanups,
  databaseUrl,
  redisUrl,
  dataDirectory,
  previewRouter,
  log,
  port = 0,
  apiWorkerCount = 1,
  hasWorker = true,
  hasIdentityProvider = true,
  serverEnvironment = {},
}) {
  const gateway = await startHttpServer(port);
  cleanups.add(gateway.stop);
  const mailbox = await startMailbox();
  cleanups.add(mailbox.stop);

  const uploadDirectory = path.join(dataDirectory, 'uploads');
  fs.mkdirSync(uploadDirectory, { recursive: true });
  const env = createServerEnvironment({
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    PUBLIC_URL: gateway.url,
    UPLOAD_DIRECTORY: uploadDirectory,
    MAIL_PORT: String(mailbox.port),
    ...(hasIdentityProvider && (await startIdentityService(gateway.url, cleanups))),
    ...serverEnvironment,
  });
  await runFlaskCommand(['db', 'upgrade'], env);

  const apiPort = await getPort({ host: HOST });
  const apiUrl = `http://${HOST}:${apiPort}`;
  const api = startApi({ port: apiPort, workerCount: apiWorkerCount, env, log });
  cleanups.add(api.stop);
  if (hasWorker) {
    cleanups.add(startWorker({ dataDirectory, env, log }).stop);
  }
  attachGateway(gateway.server, { apiUrl, previewRouter });
  await api.waitUntilReady(() => isApiHealthy(apiUrl));

  return {
    url: gateway.url,
    apiUrl,
    databaseUrl,
    mailbox,
    runFlaskCommand: (args) => runFlaskCommand(args, env),
  };
}

module.exports = { startStack };
