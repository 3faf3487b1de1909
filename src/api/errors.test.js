import { AxiosError } from 'axios';

import { getErrorMessage } from './errors';
import { createFieldRules } from './formRules';
import { createHttpClient } from './httpClient';

const getFailure = (createError) => {
  const httpAdapter = (config) => Promise.reject(createError(config));
  const sendRequest = createHttpClient({ apiUrl: 'https://api.roundcall.test', httpAdapter });
  return sendRequest({ url: '/account' }).catch((error) => error.details);
};

describe('createHttpClient', () => {
  test('a request times out after 15 seconds', async () => {
    const failure = await getFailure(
      ({ timeout }) => new AxiosError(`${timeout} ms`, AxiosError.ETIMEDOUT),
    );

    expect(failure).toEqual({ status: null, code: 'timeout', message: '15000 ms' });
  });

  test("a proxy's HTML error page becomes an error with its status", async () => {
    const response = { status: 502, data: '<html>Bad gateway</html>' };
    const failure = await getFailure((config) => new AxiosError('502', '', config, {}, response));

    expect(failure).toMatchObject({ status: 502, code: 'http_error' });
  });
});

describe('getErrorMessage', () => {
  test.each([
    [{ status: null, code: 'offline' }, 'You are offline'],
    [{ status: 403, code: 'unlisted' }, 'Not eligible'],
    [{ status: 409, code: 'match_void' }, 'This match is no longer played.'],
    [{ status: 502, code: 'http_error' }, 'Roundcall is having trouble. Try again in a moment.'],
    [
      {
        status: 422,
        code: 'invalid_input',
        fields: { title: { code: 'too_long', parameters: { max: 60 } } },
      },
      'Use at most 60 characters.',
    ],
  ])('translates %j', (error, expectedMessage) => {
    expect(getErrorMessage(error)).toBe(expectedMessage);
  });
});

describe('createFieldRules', () => {
  test.each([
    ['  ', { minLength: 2 }, 'This is required.'],
    [' a ', { minLength: 2 }, 'Use at least 2 characters.'],
    ['🎮🎮', { maxLength: 2 }, true],
    [0, { minimum: 0, maximum: 9 }, true],
    [600, { minimum: 2, maximum: 512 }, 'Choose between 2 and 512.'],
    [['a', 'b'], { maxItems: 1 }, 'Add at most 1.'],
  ])('validates %j against %j', (value, constraint, expectedResult) => {
    expect(createFieldRules(constraint, { required: true }).validate(value)).toBe(expectedResult);
  });

  test('an optional field may be blank', () => {
    expect(createFieldRules({ minLength: 2 }).validate('')).toBe(true);
  });
});
