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

/** Translates `<file>.<section>.<code>` from whichever file has it, else `fallbackCode`. */
const translateCode = ({ section, code, fallbackCode, values }) =>
  i18n.t(
    [
      ...TRANSLATION_FILE_NAMES.map((fileName) => `${fileName}.${section}.${code}`),
      `common.${section}.${fallbackCode}`,
    ],
    { replace: values, count: values?.count },
  );

/** Returns true when the request got no response. */
export const isConnectionError = (error) => error?.status === null;

export const getErrorMessage = (error) =>
  translateCode({
    section: 'errors',
    code: error.code,
    fallbackCode: error.status >= 500 ? 'server' : (STATUS_CODES[error.status] ?? 'unknown'),
    values: { ...error, ...error.parameters },
  });

export const getFieldErrorMessage = ({ code, parameters }) =>
  translateCode({ section: 'fieldErrors', code, fallbackCode: 'invalid', values: parameters });

/** Passes each of `error.fields` to react-hook-form's `setError` and returns the field names. */
export const setFieldErrors = (error, setError) =>
  Object.entries(error.fields ?? {}).map(([fieldName, fieldError]) => {
    setError(fieldName, { type: fieldError.code, message: getFieldErrorMessage(fieldError) });
    return fieldName;
  });
