/** Writes src/api/generated/ from server/openapi.json. With `--check`, only compares. */
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const { extractConstraints } = require('./constraints');
const { generateEndpointModule } = require('./endpoints');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SPECIFICATION_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

async function generateSources() {
  const specification = JSON.parse(fs.readFileSync(SPECIFICATION_PATH, 'utf8'));
  const { javascript, declarations } = await generateEndpointModule(specification);
  const constraints = JSON.stringify(extractConstraints(specification));
  return {
    'constraints.js': `export const constraints = ${constraints};`,
    'endpoints.d.ts': declarations,
    'endpoints.js': javascript,
  };
}

async function formatSource(filepath, source) {
  const options = await prettier.resolveConfig(filepath);
  return prettier.format(HEADER + source, { ...options, filepath });
}

async function generateApi({ isCheck }) {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, source] of Object.entries(await generateSources())) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    const content = await formatSource(filePath, source);
    if (!isCheck) {
      fs.writeFileSync(filePath, content);
    } else if (!fs.existsSync(filePath) || fs.readFileSync(filePath, 'utf8') !== content) {
      console.error(`src/api/generated/${fileName} is out of date. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

generateApi({ isCheck: process.argv.includes('--check') });
