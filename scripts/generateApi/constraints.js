const CONSTRAINT_KEYWORDS = [
  'enum',
  'format',
  'maxItems',
  'maxLength',
  'maximum',
  'minItems',
  'minLength',
  'minimum',
  'pattern',
  'type',
];

const getSchemaName = (reference) => reference.split('/').pop();

/** Returns the media type objects of every request body in an OpenAPI document. */
function listRequestContents(specification) {
  return Object.values(specification.paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .flatMap((operation) => Object.values(operation.requestBody?.content ?? {}));
}

/** Follows `$ref`, and the wrappers that make a referenced schema nullable or described. */
function resolveSchema(schema, schemas) {
  const target = schema.$ref
    ? schemas[getSchemaName(schema.$ref)]
    : (schema.allOf ?? schema.anyOf)?.find((option) => option.$ref);
  return target ? resolveSchema(target, schemas) : schema;
}

function describeField(fieldSchema, schemas) {
  const schema = resolveSchema(fieldSchema, schemas);
  const field = Object.fromEntries(
    CONSTRAINT_KEYWORDS.filter((keyword) => keyword in schema).map((keyword) => [
      keyword,
      schema[keyword],
    ]),
  );
  if (Array.isArray(field.type)) {
    field.type = field.type.find((type) => type !== 'null');
  }
  if (field.enum) {
    field.enum = field.enum.filter((value) => value !== null);
  }
  if (schema.items) {
    field.items = describeField(schema.items, schemas);
  }
  if (schema.properties) {
    field.properties = describeProperties(schema, schemas);
  }
  return field;
}

function describeProperties({ properties = {}, required = [] }, schemas) {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([, fieldSchema]) => !fieldSchema.readOnly)
      .map(([name, fieldSchema]) => [
        name,
        { ...describeField(fieldSchema, schemas), required: required.includes(name) },
      ]),
  );
}

/** Returns `{ [schemaName]: { [fieldName]: limits } }` for each named request body schema. */
function extractConstraints(specification) {
  const { schemas } = specification.components;
  const schemaNames = listRequestContents(specification)
    .filter(({ schema }) => schema.$ref)
    .map(({ schema }) => getSchemaName(schema.$ref));
  return Object.fromEntries(
    schemaNames.sort().map((name) => [name, describeProperties(schemas[name], schemas)]),
  );
}

module.exports = { extractConstraints, listRequestContents };
