import { useEffect, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import useIdempotencyKey from '../../api/useIdempotencyKey';
import { useCreateReportMutation } from './api';

/** The report form's state. It leaves the screen after a success and asks before any other exit. */
const useReportForm = ({ eventId, targetUserId = null, messageId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: {
      category: messageId ? 'harassment' : null,
      targetUserId,
      text: '',
      images: [],
    },
  });
  const { idempotencyKey, renewIdempotencyKey } = useIdempotencyKey();
  const [createReport, { isLoading, isSuccess }] = useAction(useCreateReportMutation, {
    form,
    successMessage: t('reports.form.sent'),
  });
  const [blockedAction, setBlockedAction] = useState(null);

  // With the old key, the server would answer an edited report with the version that it stored.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: renewIdempotencyKey }),
    [form, renewIdempotencyKey],
  );

  usePreventRemove(form.formState.isDirty && !isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return {
    control: form.control,
    isSending: isLoading,
    submitReport: form.handleSubmit((values) =>
      createReport({ ...values, eventId, messageId, idempotencyKey }),
    ),
    discardDialogProps: {
      isVisible: Boolean(blockedAction),
      onConfirm: () => navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
};

export default useReportForm;
