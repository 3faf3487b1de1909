import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import useAction from '../../../api/useAction';
import {
  BottomSheet,
  Button,
  DiscardDialog,
  Divider,
  FormChoice,
  FormTextField,
  Stack,
} from '../../../components';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { formatDateTime } from '../../../utils/dates';
import { useUpdateReportMutation } from '../api';
import { getStatusOptions } from '../options';
import ReportDetails from './ReportDetails';

const NOTE_RULES = createFieldRules(constraints.ReportChanges.organizerNote);

/** Opens when it mounts, and calls `onClosed` when it has hidden. */
const ReviewModal = ({ report, onClosed }) => {
  const { t } = useTranslation();
  const isOwnReport = useSelector(selectCurrentUserId) === report.reporterId;
  const form = useForm({
    defaultValues: { status: report.status, organizerNote: report.organizerNote ?? '' },
  });
  const { dirtyFields, isDirty } = form.formState;
  const [updateReport, { isLoading }] = useAction(useUpdateReportMutation, {
    form,
    successMessage: t('reports.review.saved'),
  });
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isVisible, setIsVisible] = useState(true);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const saveReview = form.handleSubmit(async (values) => {
    // An unchanged field is omitted, so it cannot undo another organizer's change.
    const body = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    const { error } = await updateReport({ reportId: report.id, body });
    if (!error) {
      setIsVisible(false);
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`reports.categories.${report.category}`)}
      subtitle={formatDateTime(report.createdAt)}
      onClose={() => (isDirty ? setIsDiscarding(true) : setIsVisible(false))}
      onHidden={onClosed}
      footer={
        <Button
          label={t('common.actions.save')}
          disabled={!isDirty}
          isLoading={isLoading}
          onPress={saveReview}
        />
      }
    >
      {/* The details would push the note under the keyboard. */}
      <Stack style={isKeyboardVisible && styles.hidden}>
        <ReportDetails report={report} />
        <Divider />
      </Stack>
      <FormChoice
        control={form.control}
        name="status"
        label={t('reports.review.status')}
        options={getStatusOptions(t)}
      />
      {!isOwnReport && (
        <FormTextField
          multiline
          control={form.control}
          name="organizerNote"
          rules={NOTE_RULES}
          label={t('reports.review.note')}
          placeholder={t('reports.review.notePlaceholder')}
          hint={t('reports.review.noteHint')}
        />
      )}
      <DiscardDialog
        isVisible={isDiscarding}
        onConfirm={() => setIsVisible(false)}
        onClose={() => setIsDiscarding(false)}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ hidden: { display: 'none' } });

export default ReviewModal;
