/** The command behind `npm run dev`. With `--reset`, it first deletes the development data. */
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const express = require('express');
const getPort = require('get-port');
const { createFactories } = require('./client/factories');
const { loadDemoData } = require('./demo');
const { startMetroRouter } = require('./preview/metroRouter');
const { createPanelRouter } = require('./preview/panelRouter');
const { createDatabase, dropDatabase, runQuery, truncateTables } = require('./stack/database');
const {
  checkPostgres,
  checkRedis,
  checkServerPackages,
  requirePrerequisites,
} = require('./stack/prerequisites');
const { createCleanupStack } = require('./stack/processes');
const { DATABASE_URL, HOST, REDIS_URL, ROOT_DIRECTORY } = require('./stack/settings');
const { startStack } = require('./stack/startStack');

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/data');
const PREFERRED_PORT = Number(process.env.PORT ?? 8000);

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
const cleanups = createCleanupStack();
let shutdown;
let isSeeding = false;

function stopDevelopment(exitCode) {
  shutdown ??= cleanups.run().then(() => process.exit(exitCode));
}

// An interrupted gunicorn worker prints a traceback that does not indicate a failure.
function logServerOutput(line) {
  if (!shutdown) {
    console.log(line);
  }
}

async function hasUsers() {
  return (await runQuery(DATABASE_URL, 'SELECT 1 FROM users LIMIT 1')).length > 0;
}

async function seedEmptyDatabase(stack) {
  if (!(await hasUsers())) {
    console.log('Loading demo data…');
    isSeeding = true;
    await loadDemoData(createFactories(stack), { hasFixedAddresses: true });
    isSeeding = false;
    stack.mailbox.clearMessages();
  }
}

async function startDevelopment() {
  await requirePrerequisites([
    checkServerPackages(),
    checkPostgres('DATABASE_URL', DATABASE_URL),
    checkRedis('REDIS_URL', REDIS_URL),
  ]);
  if (options.reset) {
    await dropDatabase(DATABASE_URL);
    fs.rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  }
  await createDatabase(DATABASE_URL);
  // Partial demo data would keep the next start from loading all of it.
  cleanups.add(() => isSeeding && truncateTables(DATABASE_URL));

  console.log('Migrating the database and starting the server…');
  const previewRouter = express.Router();
  const stack = await startStack({
    cleanups,
    databaseUrl: DATABASE_URL,
    redisUrl: REDIS_URL,
    dataDirectory: DATA_DIRECTORY,
    previewRouter,
    port: await getPort({ host: HOST, port: PREFERRED_PORT }),
    log: logServerOutput,
  });
  const metro = await startMetroRouter();
  cleanups.add(metro.stop);
  previewRouter.use(metro.router, createPanelRouter(stack));

  console.log('Bundling the app (a minute or two the first time)…');
  await Promise.all([fetch(`${stack.url}/__dev/bundle.js`), seedEmptyDatabase(stack)]);
  console.log(`\nRoundcall is running at ${stack.url} (preview and API). Ctrl-C stops it.\n`);
}

for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => stopDevelopment(0));
}

startDevelopment().catch((error) => {
  if (!shutdown) {
    console.error(error);
  }
  stopDevelopment(1);
});
