import { getFieldErrorMessage } from './errors';

const isBlank = (value) => value === null || value === undefined || value.length === 0;

const findViolation = (value, constraint) => {
  const { minLength, maxLength, minimum, maximum, minItems, maxItems, pattern } = constraint;
  // The server counts code points, whereas `String.length` counts UTF-16 units.
  const length = typeof value === 'string' ? [...value].length : value.length;
  const checks = [
    [length < minLength, 'too_short', { min: minLength }],
    [length > maxLength, 'too_long', { max: maxLength }],
    [length < minItems, 'too_few_items', { min: minItems }],
    [length > maxItems, 'too_many_items', { max: maxItems }],
    [value < minimum || value > maximum, 'out_of_range', { min: minimum, max: maximum }],
    [pattern && !new RegExp(pattern).test(value), 'invalid'],
  ];
  const [, code, parameters] = checks.find(([isViolated]) => isViolated) ?? [];
  return code && { code, parameters };
};

/** Builds react-hook-form `rules` from one field of the generated constraints. */
export const createFieldRules = (constraint, { required = false } = {}) => ({
  validate: (rawValue) => {
    const value = typeof rawValue === 'string' ? rawValue.trim() : rawValue;
    if (isBlank(value)) {
      return !required || getFieldErrorMessage({ code: 'required' });
    }
    const violation = findViolation(value, constraint);
    return !violation || getFieldErrorMessage(violation);
  },
});
