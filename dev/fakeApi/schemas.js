import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import specification from '../../server/openapi.json';
import { createUuid } from '../../src/utils/uuid';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true, logger: false }));
const { components } = specification;
const validators = new Map();

const resolveReference = (node) =>
  node.$ref
    ? node.$ref
        .split('/')
        .slice(1)
        .reduce((parent, key) => parent[key], specification)
    : node;

const getJsonSchema = (node) => resolveReference(node).content?.['application/json']?.schema;

/** The capture groups have the camelCase names that the generated endpoints use. */
const createPathPattern = (path) => {
  const camelCasePath = path.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
  return new RegExp(`^${camelCasePath.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
};

const describeOperation = (path, method, operation) => {
  const [status, response] = Object.entries(operation.responses).find(([code]) => code < 400) ?? [];
  return {
    operationId: operation.operationId,
    method,
    pathPattern: createPathPattern(path),
    successStatus: Number(status),
    responseSchema: response && getJsonSchema(response),
  };
};

// Sorted so that a literal segment wins over a parameter: "{" follows every letter.
const operations = Object.keys(specification.paths)
  .sort()
  .flatMap((path) =>
    Object.entries(specification.paths[path])
      .filter(([, operation]) => operation.operationId)
      .map(([method, operation]) => describeOperation(path, method, operation)),
  );

export const findOperation = (method, path) =>
  operations.find((operation) => operation.method === method && operation.pathPattern.test(path));

/** Throws when `value` violates the OpenAPI `schema`. `name` identifies it in the message. */
export const assertMatchesSchema = (schema, value, name) => {
  if (!validators.has(schema)) {
    validators.set(schema, ajv.compile({ ...schema, components }));
  }
  const validate = validators.get(schema);
  if (!validate(value)) {
    throw new Error(`Invalid ${ajv.errorsText(validate.errors, { dataVar: name })}`);
  }
};

const buildString = ({ format }) =>
  ({ uuid: createUuid(), 'date-time': '2030-01-15T19:00:00+00:00' })[format] ?? 'text';

/** Returns the smallest value that satisfies `node`: null where allowed, required fields only. */
export const buildMinimalValue = (node) => {
  const schema = resolveReference(node);
  const options = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if ([schema, ...(options ?? [])].some(({ nullable }) => nullable)) {
    return null;
  }
  if (options) {
    return buildMinimalValue(options[0]);
  }
  if (schema.enum) {
    return schema.enum[0];
  }
  const builders = {
    array: () => [],
    boolean: () => false,
    integer: () => schema.minimum ?? 0,
    number: () => schema.minimum ?? 0,
    string: () => buildString(schema),
    object: () =>
      Object.fromEntries(
        (schema.required ?? []).map((name) => [name, buildMinimalValue(schema.properties[name])]),
      ),
  };
  return builders[schema.type ?? 'object']();
};

export const isListSchema = (schema) =>
  Boolean(schema && resolveReference(schema).properties?.items);

/** Returns an instance of the component schema `schemaName` with `overrides` applied. */
export const buildFromSchema = (schemaName, overrides = {}) => ({
  ...buildMinimalValue({ $ref: `#/components/schemas/${schemaName}` }),
  ...overrides,
});
