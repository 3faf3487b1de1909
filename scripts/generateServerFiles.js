/**
 * Writes server/openapi.json from the routes, or with `--migration <message>` a migration from
 * the models. With `--check`, fails if either is out of date. Uses a temporary database.
 */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { isDeepStrictEqual, parseArgs } = require('node:util');
const { createTemporaryDatabase, dropDatabase } = require('../dev/stack/database');
const { createServerEnvironment, runFlaskCommand } = require('../dev/stack/serverProcesses');
const { SERVER_DIRECTORY, TEST_REDIS_URL } = require('../dev/stack/settings');

const SPECIFICATION_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const writeSpecification = (filePath, env) =>
  runFlaskCommand(['openapi', 'write', '--format=json', filePath], env);

async function checkFiles(temporaryDirectory, env) {
  await runFlaskCommand(['db', 'check'], env);
  const expectedPath = path.join(temporaryDirectory, 'openapi.json');
  await writeSpecification(expectedPath, env);
  if (!isDeepStrictEqual(readJson(SPECIFICATION_PATH), readJson(expectedPath))) {
    throw new Error('server/openapi.json is out of date. Run `npm run generate`.');
  }
  console.log('The migrations match the models, and openapi.json matches the routes.');
}

async function generateServerFiles({ check, migration }) {
  const databaseUrl = await createTemporaryDatabase();
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'roundcall-'));
  const env = createServerEnvironment({
    DATABASE_URL: databaseUrl,
    REDIS_URL: TEST_REDIS_URL,
    UPLOAD_DIRECTORY: temporaryDirectory,
    // Required settings that these commands never connect to.
    MAIL_PORT: '25',
    PUBLIC_URL: 'https://example.com',
  });
  try {
    await runFlaskCommand(['db', 'upgrade'], env);
    if (check) {
      await checkFiles(temporaryDirectory, env);
    } else if (migration) {
      await runFlaskCommand(['db', 'migrate', '--message', migration], env);
    } else {
      await writeSpecification(SPECIFICATION_PATH, env);
    }
  } finally {
    await dropDatabase(databaseUrl);
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' }, migration: { type: 'string' } },
});

generateServerFiles(options).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
