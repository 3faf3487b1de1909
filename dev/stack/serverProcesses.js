const path = require('node:path');
const { runProcess, startProcess } = require('./processes');
const { HOST, SERVER_DIRECTORY, getServerProgram } = require('./settings');

/** Returns the environment that every server command needs. `values` override the defaults. */
const createServerEnvironment = (values) => ({
  ...process.env,
  PYTHONUNBUFFERED: '1',
  SECRET_KEY: 'development-secret-key-not-for-production',
  MAIL_SERVER: HOST,
  MAIL_DEFAULT_SENDER: 'Roundcall <no-reply@example.com>',
  OPERATOR_EMAIL: 'operator@example.com',
  ...values,
});

const runFlaskCommand = (args, env) =>
  runProcess({
    name: `flask ${args.join(' ')}`,
    command: getServerProgram('flask'),
    args: ['--app', 'roundcall', ...args],
    cwd: SERVER_DIRECTORY,
    env,
  });

const startApi = ({ port, workerCount, env, log }) =>
  startProcess({
    name: 'api',
    command: getServerProgram('gunicorn'),
    args: [`--bind=${HOST}:${port}`, `--workers=${workerCount}`, '--no-control-socket'],
    cwd: SERVER_DIRECTORY,
    env,
    log,
  });

const startWorker = ({ dataDirectory, env, log }) =>
  startProcess({
    name: 'worker',
    command: getServerProgram('celery'),
    args: [
      '--quiet',
      '--app=roundcall.worker',
      'worker',
      '--beat',
      '--concurrency=1',
      `--schedule=${path.join(dataDirectory, 'celerybeat-schedule')}`,
    ],
    cwd: SERVER_DIRECTORY,
    env,
    log,
  });

const isApiHealthy = (apiUrl) =>
  fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );

module.exports = { createServerEnvironment, isApiHealthy, runFlaskCommand, startApi, startWorker };
