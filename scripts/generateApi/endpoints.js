const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const typescript = require('typescript');
const { listRequestContents } = require('./constraints');

const EXPORT_NAME = 'generatedApi';

/**
 * The generator names a request body's argument after its schema, and `body` if it has no name.
 * Wrapping each reference in `allOf` gives every endpoint the same argument name.
 */
function anonymizeRequestBodies(specification) {
  const result = structuredClone(specification);
  for (const content of listRequestContents(result)) {
    content.schema = { allOf: [content.schema] };
  }
  return result;
}

async function generateTypescript(specification) {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'roundcall-openapi-'));
  const schemaFile = path.join(temporaryDirectory, 'openapi.json');
  try {
    fs.writeFileSync(schemaFile, JSON.stringify(anonymizeRequestBodies(specification)));
    return await generateEndpoints({
      schemaFile,
      apiFile: '../baseApi',
      apiImport: 'baseApi',
      exportName: EXPORT_NAME,
      encodePathParams: true,
      hooks: { queries: true, lazyQueries: true, mutations: true },
    });
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Returns the RTK Query endpoints as JavaScript, and their argument and response types. */
async function generateEndpointModule(specification) {
  const source = await generateTypescript(specification);
  const options = {
    compilerOptions: {
      module: typescript.ModuleKind.ESNext,
      target: typescript.ScriptTarget.ESNext,
    },
  };
  return {
    javascript: typescript.transpileModule(source, options).outputText,
    declarations: typescript.transpileDeclaration(source, options).outputText,
  };
}

module.exports = { generateEndpointModule };
