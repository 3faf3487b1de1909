import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import useIdempotencyKey from '../../api/useIdempotencyKey';
import useExitGuard from '../../navigation/useExitGuard';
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
  const [createReport, { isLoading }] = useAction(useCreateReportMutation, {
    form,
    successMessage: t('reports.form.sent'),
  });
  const guard = useExitGuard({ hasUnsavedChanges: form.formState.isDirty });
  const scrollRef = useRef(null);

  // With the old key, the server would answer an edited report with the version that it stored.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: renewIdempotencyKey }),
    [form, renewIdempotencyKey],
  );

  const sendReport = async (values) => {
    const { error } = await createReport({ ...values, eventId, messageId, idempotencyKey });
    if (!error) {
      guard.exitWithoutAsking(navigation.goBack);
    }
  };

  // The category cannot take focus, and on a small phone it has scrolled out of view.
  const revealErrors = (errors) => errors.category && scrollRef.current.scrollTo({ y: 0 });

  return {
    control: form.control,
    scrollRef,
    isSending: isLoading,
    submitReport: form.handleSubmit(sendReport, revealErrors),
    discardDialogProps: {
      isVisible: guard.isAsking,
      onConfirm: guard.confirmExit,
      onClose: guard.cancelExit,
    },
  };
};

export default useReportForm;
