import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setFieldErrors } from '../../api/errors';
import { useToast } from '../../components';
import useExitGuard from '../../navigation/useExitGuard';
import { findStepIndex, STEPS } from './steps';
import useEventSaver from './useEventSaver';

/** `fieldErrors` are those of a failed publication outside the editor. */
const useWizard = ({ values, event, origin, initialStepIndex = 0, fieldErrors }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: values });
  const { savedEvent, saveEvent, discardChanges } = useEventSaver({ form, event, origin });
  const scrollRef = useRef(null);
  const [stepIndex, setStepIndex] = useState(
    fieldErrors ? Math.max(findStepIndex(Object.keys(fieldErrors)), 0) : initialStepIndex,
  );
  const [runningSubmission, setRunningSubmission] = useState(null);
  const [conflictingSubmission, setConflictingSubmission] = useState(null);
  const isPublished = Boolean(savedEvent) && savedEvent.status !== 'draft';

  const openStep = (index) => {
    Keyboard.dismiss();
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  const openPreviousStep = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;
  const guard = useExitGuard({
    hasUnsavedChanges: form.formState.isDirty,
    onStepBack: openPreviousStep,
  });

  useEffect(() => {
    setFieldErrors({ fields: fieldErrors }, form.setError);
    return form.watch((_, { name }) => name && form.clearErrors(name)).unsubscribe;
  }, [form, fieldErrors]);

  const validateStep = () => form.trigger(STEPS[stepIndex].fieldNames, { shouldFocus: true });

  const openNextStep = async () => {
    if (await validateStep()) {
      openStep(stepIndex + 1);
    }
  };

  const exitAfterSave = ({ id, status }) => {
    if (isPublished) {
      showToast(t('editor.toasts.saved'));
      guard.exitWithoutAsking(navigation.goBack);
    } else if (status === 'draft') {
      showToast(t('editor.toasts.draftSaved'));
      guard.exitWithoutAsking(() =>
        navigation.popTo('Tabs', { screen: 'MyEvents', params: { relation: 'drafts' } }),
      );
    } else {
      showToast(t('events.actions.published'));
      guard.exitWithoutAsking(() => navigation.popTo('EventDetail', { eventId: id }));
    }
  };

  const submitForm = async (submission) => {
    guard.cancelExit();
    setConflictingSubmission(null);
    if (!(await validateStep())) {
      return;
    }
    form.clearErrors();
    setRunningSubmission(submission);
    const { data, error } = await saveEvent(submission);
    setRunningSubmission(null);
    const invalidStepIndex = findStepIndex(Object.keys(error?.fields ?? {}));
    if (data) {
      exitAfterSave(data);
    } else if (error.code === 'version_conflict') {
      setConflictingSubmission(submission);
    } else if (invalidStepIndex >= 0) {
      openStep(invalidStepIndex);
    }
  };

  const conflict = {
    isVisible: Boolean(conflictingSubmission),
    onClose: () => setConflictingSubmission(null),
    onOverwrite: () => submitForm({ ...conflictingSubmission, shouldOverwrite: true }),
    onDiscard: () => {
      setConflictingSubmission(null);
      discardChanges();
    },
  };

  return {
    form,
    savedEvent,
    isPublished,
    stepIndex,
    scrollRef,
    guard,
    conflict,
    runningSubmission,
    openStep,
    openNextStep,
    openPreviousStep,
    saveForm: () => submitForm({ shouldPublish: false }),
    publishForm: () => submitForm({ shouldPublish: true }),
  };
};

export default useWizard;
