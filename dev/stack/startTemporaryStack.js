const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const express = require('express');
const { createTemporaryDatabase, dropDatabase, runQuery, truncateTables } = require('./database');
const { createCleanupStack } = require('./processes');
const { PREVIEW_BUNDLE_PATH, TEST_REDIS_URL } = require('./settings');
const { startStack } = require('./startStack');

const createBundleRouter = () =>
  express
    .Router()
    .get('/__dev/bundle.js', (_request, response) =>
      response.sendFile(PREVIEW_BUNDLE_PATH, { dotfiles: 'allow' }),
    );

/**
 * Starts a stack with its own database, files and ports, all removed by `stop()`. The server
 * namespaces its Redis keys by database name, so several stacks can run at once. It serves the
 * bundle of `buildPreviewBundle()`. `options` are those of `startStack`.
 */
async function startTemporaryStack(options) {
  const cleanups = createCleanupStack();
  let logLines = [];
  const log = (line) => logLines.push(line);

  try {
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'roundcall-'));
    cleanups.add(() => fs.rmSync(dataDirectory, { recursive: true }));
    const databaseUrl = await createTemporaryDatabase();
    cleanups.add(() => dropDatabase(databaseUrl));
    const stack = await startStack({
      cleanups,
      databaseUrl,
      redisUrl: TEST_REDIS_URL,
      dataDirectory,
      previewRouter: createBundleRouter(),
      log,
      ...options,
    });

    return {
      ...stack,
      getLog: () => logLines.join('\n'),
      runQuery: (statement, values) => runQuery(databaseUrl, statement, values),
      async reset() {
        await truncateTables(databaseUrl);
        stack.mailbox.clearMessages();
        logLines = [];
      },
      stop: cleanups.run,
    };
  } catch (error) {
    await cleanups.run();
    throw new Error(`The stack did not start. Its output:\n${logLines.join('\n')}`, {
      cause: error,
    });
  }
}

module.exports = { startTemporaryStack };
