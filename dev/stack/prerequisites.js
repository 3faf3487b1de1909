const fs = require('node:fs');
const { getAdminUrl, runQuery } = require('./database');
const { isPortOpen } = require('./processes');
const { findChromium, getServerProgram } = require('./settings');

const DEFAULT_REDIS_PORT = 6379;

// Each check returns a description of what is missing, or undefined.

function checkServerPackages() {
  if (!fs.existsSync(getServerProgram('gunicorn'))) {
    return "The server's packages are missing. With Python 3.11 or later and Poetry 2 installed, run `poetry -P server install`.";
  }
}

async function checkPostgres(variableName, databaseUrl) {
  try {
    await runQuery(getAdminUrl(databaseUrl), 'SELECT 1');
  } catch (error) {
    return `PostgreSQL refused the connection (${error.message || error.code}). Start it, or set ${variableName} to postgresql://user:password@host:port/database for a role that may create databases.`;
  }
}

async function checkRedis(variableName, redisUrl) {
  const url = new URL(redisUrl);
  const port = Number(url.port || DEFAULT_REDIS_PORT);
  if (!(await isPortOpen({ host: url.hostname, port }))) {
    return `Redis does not answer at ${url.hostname}:${port}. Start it, or set ${variableName}.`;
  }
}

function checkChromium() {
  if (!fs.existsSync(findChromium() ?? '')) {
    return 'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.';
  }
}

/** Exits the process with a list of everything that is missing, if any check found something. */
async function requirePrerequisites(checkResults) {
  const problems = (await Promise.all(checkResults)).filter(Boolean);
  if (problems.length > 0) {
    console.error(['Missing prerequisites:', ...problems].join('\n  - '));
    process.exit(1);
  }
}

module.exports = {
  checkChromium,
  checkPostgres,
  checkRedis,
  checkServerPackages,
  requirePrerequisites,
};
