const { extractConstraints } = require('./constraints');

const createReference = (name) => ({ $ref: `#/components/schemas/${name}` });

function extractInputConstraints(inputSchema, otherSchemas = {}) {
  const content = { 'application/json': { schema: createReference('Input') } };
  return extractConstraints({
    paths: { '/events': { parameters: [], post: { requestBody: { content } } } },
    components: { schemas: { Input: inputSchema, ...otherSchemas } },
  });
}

test('lists the limits of a field and whether it is required', () => {
  const title = { type: 'string', minLength: 3, maxLength: 60 };

  const constraints = extractInputConstraints({ properties: { title }, required: ['title'] });

  expect(constraints.Input.title).toEqual({ ...title, required: true });
});

test('omits null from the type and the values of a nullable enum', () => {
  const format = { type: ['string', 'null'], enum: ['league', null] };

  const constraints = extractInputConstraints({ properties: { format } });

  expect(constraints.Input.format).toEqual({ type: 'string', enum: ['league'], required: false });
});

test('inlines a nullable nested schema', () => {
  const constraints = extractInputConstraints(
    { properties: { conditions: { anyOf: [createReference('Conditions'), { type: 'null' }] } } },
    { Conditions: { properties: { region: { maxLength: 40 } } } },
  );

  expect(constraints.Input.conditions.properties.region.maxLength).toBe(40);
});

test('omits schemas that no request body uses', () => {
  const constraints = extractInputConstraints({ properties: {} }, { Output: { properties: {} } });

  expect(Object.keys(constraints)).toEqual(['Input']);
});
