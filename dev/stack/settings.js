const path = require('node:path');
const which = require('which');

const HOST = '127.0.0.1';
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
// The headless shell opens a page in about half the time of a full browser.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const { env } = process;

/** Returns the path of a program in the server's virtual environment. */
const getServerProgram = (name) => path.join(SERVER_DIRECTORY, '.venv/bin', name);

/** Returns `CHROMIUM_PATH`, else the first Chromium on `PATH`, else undefined. */
const findChromium = () =>
  env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);

module.exports = {
  HOST,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  PREVIEW_BUNDLE_PATH: path.join(ROOT_DIRECTORY, 'build/preview/bundle.js'),
  DATABASE_URL: env.DATABASE_URL ?? `postgresql://${HOST}:5432/roundcall_development`,
  REDIS_URL: env.REDIS_URL ?? `redis://${HOST}:6379/0`,
  // An administrative connection: tests create and drop databases of their own through it.
  TEST_DATABASE_URL: env.TEST_DATABASE_URL ?? `postgresql://${HOST}:5432/postgres`,
  TEST_REDIS_URL: env.TEST_REDIS_URL ?? `redis://${HOST}:6379/1`,
  findChromium,
  getServerProgram,
};
