import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import useAction from '../../api/useAction';
import { useToast } from '../../components';
import { useApplyToEventMutation } from './api';

const PASSWORD_ERROR_CODES = ['password_required', 'wrong_password'];
const HANDLED_CODES = [...PASSWORD_ERROR_CODES, 'profile_values_required', 'not_eligible'];

/**
 * Applies to `event`, prompting for whatever the server still needs.
 * `prompt` is null, 'password', 'profile' or 'notEligible'.
 */
const useApplication = (event) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [applyToEvent, { isLoading }] = useAction(useApplyToEventMutation, {
    handledCodes: HANDLED_CODES,
  });
  const [prompt, setPrompt] = useState(null);
  const [password, setPassword] = useState('');
  const [passwordError, setPasswordError] = useState(null);
  const [missingFields, setMissingFields] = useState({});

  const sendApplication = async () => {
    const body = password ? { password } : {};
    const { data: entry, error } = await applyToEvent({ eventId: event.id, body });
    if (entry) {
      setPrompt(null);
      showToast(t(`entries.apply.results.${entry.status}`));
    } else if (PASSWORD_ERROR_CODES.includes(error.code)) {
      setPasswordError(getErrorMessage(error));
      setPrompt('password');
    } else if (error.code === 'profile_values_required') {
      setMissingFields(error.fields);
      setPrompt('profile');
    } else if (error.code === 'not_eligible') {
      setPrompt('notEligible');
    }
  };

  const changePassword = (text) => {
    setPassword(text);
    setPasswordError(null);
  };

  return {
    prompt,
    password,
    passwordError,
    missingFields,
    isLoading,
    changePassword,
    sendApplication,
    startApplication: () => (event.role === 'preview' ? setPrompt('password') : sendApplication()),
    closePrompt: () => setPrompt(null),
  };
};

export default useApplication;
