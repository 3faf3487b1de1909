import { useLayoutEffect, useCallback, useRef } from 'react';

import { useToast } from '../components';
import { setFieldErrors } from './errors';

/**
 * Wraps a mutation hook so that its failure is always shown: on the fields of `form`, or in a
 * toast. Errors whose code is in `handledCodes` are left to the caller.
 * The returned function resolves to `{data}` or `{error}` and never rejects.
 */
const useAction = (useMutation, options = {}) => {
  const [triggerMutation, mutationState] = useMutation();
  const { showToast, showError } = useToast();
  const optionsRef = useRef(options);

  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const runAction = useCallback(
    async (args) => {
      const { form, successMessage, handledCodes = [] } = optionsRef.current;
      const { data, error } = await triggerMutation(args);
      if (!error) {
        if (successMessage) {
          showToast(successMessage);
        }
        return { data };
      }
      if (handledCodes.includes(error.code)) {
        return { error };
      }
      const fieldNames = form ? setFieldErrors(error, form.setError) : [];
      const isShownOnForm = fieldNames.some((name) => form.getValues(name) !== undefined);
      if (!isShownOnForm) {
        showError(error);
      }
      return { error };
    },
    [triggerMutation, showToast, showError],
  );

  return [runAction, mutationState];
};

export default useAction;
