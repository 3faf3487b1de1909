/** The command behind `npm run screenshots`. docs/development.md describes its options. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { DIMENSIONS } = require('./support/variants');

const QUICK_SELECTION = { state: ['content'], language: ['en'], size: ['390x844'] };

function parseDimension(name, text) {
  const values = text.split(',');
  const unknownValue = values.find((value) => !DIMENSIONS[name].includes(value));
  if (unknownValue !== undefined) {
    console.error(`--${name} takes ${DIMENSIONS[name].join(', ')}; got "${unknownValue}".`);
    process.exit(2);
  }
  return values;
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    ...Object.fromEntries(Object.keys(DIMENSIONS).map((name) => [name, { type: 'string' }])),
    quick: { type: 'boolean' },
    'skip-build': { type: 'boolean' },
    scale: { type: 'string', default: '1' },
    workers: { type: 'string', default: '1' },
  },
});

const filters = positionals.map((filter) => {
  const [feature, namePrefix = ''] = filter.split('/');
  return { feature, namePrefix };
});

const selection = {
  ...(options.quick && QUICK_SELECTION),
  ...Object.fromEntries(
    Object.keys(DIMENSIONS)
      .filter((name) => options[name])
      .map((name) => [name, parseDimension(name, options[name])]),
  ),
  filters,
  skipsBuild: options['skip-build'],
  scale: Number(options.scale),
};

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${path.join(__dirname, 'playwright.config.js')}`,
    `--workers=${options.workers}`,
    ...filters.map(({ feature }) => `scenarios/${feature}.js`),
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_SELECTION: JSON.stringify(selection) } },
);
process.exitCode = status ?? 1;
