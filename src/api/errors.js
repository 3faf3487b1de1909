import i18n, { TRANSLATION_FILE_NAMES } from '../i18n';

const STATUS_CODES = {
  401: 'signed_out',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  422: 'invalid',
  429: 'too_many_requests',
};

/** Returns the key of `code` in the `section` of every translation file. */
const listCandidateKeys = (section, code) =>
  TRANSLATION_FILE_NAMES.map((fileName) => `${fileName}.${section}.${code}`);

const translateFirstKey = (keys, values) => i18n.t(keys, { replace: values, count: values?.count });

/** Returns true when a proxy or a captive portal responded in place of the server. */
export const isProxyError = (error) => error?.code === 'http_error';

/** Returns true when the server answered that the resource is gone or forbidden. */
export const isAccessError = (error) => [403, 404].includes(error?.status) && !isProxyError(error);

/** Translates the error's code, else the code of its first field, else its HTTP status. */
export const getErrorMessage = (error) => {
  const [fieldError] = Object.values(error.fields ?? {});
  const statusCode = error.status >= 500 ? 'server' : (STATUS_CODES[error.status] ?? 'unknown');
  return translateFirstKey(
    [
      ...listCandidateKeys('errors', error.code),
      ...(fieldError ? listCandidateKeys('fieldErrors', fieldError.code) : []),
      `common.errors.${statusCode}`,
    ],
    { ...error, ...error.parameters, ...fieldError?.parameters },
  );
};

export const getFieldErrorMessage = ({ code, parameters }) =>
  translateFirstKey(
    [...listCandidateKeys('fieldErrors', code), 'common.fieldErrors.invalid'],
    parameters,
  );

/** Passes each of `error.fields` to react-hook-form's `setError` and returns the field names. */
export const setFieldErrors = (error, setError) =>
  Object.entries(error.fields ?? {}).map(([fieldName, fieldError]) => {
    setError(fieldName, { type: fieldError.code, message: getFieldErrorMessage(fieldError) });
    return fieldName;
  });
