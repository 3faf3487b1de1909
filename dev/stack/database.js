const { randomBytes } = require('node:crypto');
const os = require('node:os');
const pg = require('pg');
const { TEST_DATABASE_URL } = require('./settings');

const CONNECTION_TIMEOUT_MS = 10_000;
const DEADLOCK_DETECTED = '40P01';

// libpq's default, which the server's driver applies to the same URL. pg reads only $USER.
pg.defaults.user = os.userInfo().username;

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

const getAdminUrl = (databaseUrl) => replaceDatabaseName(databaseUrl, 'postgres');

/** Runs one statement on a new connection and returns its rows. */
async function runQuery(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names. Returns false if it already exists. */
async function createDatabase(databaseUrl) {
  const adminUrl = getAdminUrl(databaseUrl);
  const name = getDatabaseName(databaseUrl);
  const rows = await runQuery(adminUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length > 0) {
    return false;
  }
  await runQuery(
    adminUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return true;
}

async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(getAdminUrl(databaseUrl), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Creates an empty database with a random name and returns its URL. */
async function createTemporaryDatabase() {
  const name = `roundcall_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(TEST_DATABASE_URL, name);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

/** Deletes every row and keeps the schema. */
async function truncateTables(databaseUrl) {
  const tables = await runQuery(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'",
  );
  const tableNames = tables.map(({ tablename }) => pg.escapeIdentifier(tablename));
  try {
    await runQuery(databaseUrl, `TRUNCATE ${tableNames.join(', ')}`);
  } catch (error) {
    // A worker task can hold locks on the same tables in another order.
    if (error.code !== DEADLOCK_DETECTED) {
      throw error;
    }
    await truncateTables(databaseUrl);
  }
}

module.exports = {
  createDatabase,
  createTemporaryDatabase,
  dropDatabase,
  getAdminUrl,
  runQuery,
  truncateTables,
};
