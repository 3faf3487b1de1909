/** The command behind `npm test`. Arguments select checks by name: `npm test -- jest pytest`. */
const { spawnSync } = require('node:child_process');
const {
  checkChromium,
  checkPostgres,
  checkRedis,
  checkServerPackages,
  requirePrerequisites,
} = require('../dev/stack/prerequisites');
const {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  TEST_DATABASE_URL,
  TEST_REDIS_URL,
  getServerProgram,
} = require('../dev/stack/settings');

const defineNodeCheck = (command, ...args) => ({ command, args, cwd: ROOT_DIRECTORY });
const definePythonCheck = (cwd, program, ...args) => ({
  command: getServerProgram(program),
  args,
  cwd,
});

const CHECKS = {
  eslint: defineNodeCheck('eslint', '--max-warnings=0', '.'),
  prettier: defineNodeCheck('prettier', '--check', '.'),
  ruff: definePythonCheck(ROOT_DIRECTORY, 'ruff', 'check'),
  'ruff-format': definePythonCheck(ROOT_DIRECTORY, 'ruff', 'format', '--check'),
  mypy: definePythonCheck(SERVER_DIRECTORY, 'mypy'),
  imports: definePythonCheck(SERVER_DIRECTORY, 'lint-imports'),
  'server-files': defineNodeCheck('node', 'scripts/generateServerFiles.js', '--check'),
  'generated-api': defineNodeCheck('node', 'scripts/generateApi', '--check'),
  jest: defineNodeCheck('jest'),
  pytest: definePythonCheck(
    SERVER_DIRECTORY,
    'pytest',
    '--quiet',
    '--numprocesses=auto',
    '--maxprocesses=4',
  ),
  e2e: defineNodeCheck('playwright', 'test'),
};

function runCheck(name) {
  const { command, args, cwd } = CHECKS[name];
  console.log(`\n=== ${name} ===`);
  const startTime = Date.now();
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, TEST_DATABASE_URL, TEST_REDIS_URL },
    stdio: 'inherit',
  });
  if (error) {
    console.error(error.message);
  }
  return { name, isPassed: status === 0, seconds: Math.round((Date.now() - startTime) / 1000) };
}

function printSummary(results) {
  console.log('\n=== Summary ===');
  for (const { name, isPassed, seconds } of results) {
    console.log(`${isPassed ? 'passed' : 'FAILED'}  ${name.padEnd(14)} ${seconds} s`);
  }
  const failedNames = results.filter(({ isPassed }) => !isPassed).map(({ name }) => name);
  console.log(
    failedNames.length === 0
      ? `\nAll ${results.length} checks passed.`
      : `\nTo repeat the failed checks: npm test -- ${failedNames.join(' ')}`,
  );
}

async function runChecks(selectedNames) {
  const allNames = Object.keys(CHECKS);
  const unknownName = selectedNames.find((name) => !allNames.includes(name));
  if (unknownName) {
    console.error(`Unknown check "${unknownName}". The checks are: ${allNames.join(', ')}.`);
    process.exit(2);
  }
  await requirePrerequisites([
    checkServerPackages(),
    checkPostgres('TEST_DATABASE_URL', TEST_DATABASE_URL),
    checkRedis('TEST_REDIS_URL', TEST_REDIS_URL),
    checkChromium(),
  ]);
  const results = (selectedNames.length > 0 ? selectedNames : allNames).map(runCheck);
  printSummary(results);
  process.exitCode = results.every(({ isPassed }) => isPassed) ? 0 : 1;
}

runChecks(process.argv.slice(2));
