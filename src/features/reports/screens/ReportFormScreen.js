import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import { Button, DiscardDialog, FormChoice, FormTextField, Screen } from '../../../components';
import { useGetEventQuery } from '../../events/api';
import { useListReportTargetsQuery } from '../api';
import ImagesField from '../components/ImagesField';
import RecipientNotice from '../components/RecipientNotice';
import ReportedMessage from '../components/ReportedMessage';
import TargetField from '../components/TargetField';
import { getCategoryOptions } from '../options';
import useReportForm from '../useReportForm';

const { category: CATEGORY_CONSTRAINT, text: TEXT_CONSTRAINT } = constraints.NewReport;

const ReportFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { eventId, targetUserId, messageId } = route.params;
  const { currentData: event } = useGetEventQuery({ eventId });
  const targetsQuery = useListReportTargetsQuery({ eventId });
  const { control, scrollRef, isSending, submitReport, discardDialogProps } = useReportForm(
    route.params,
  );

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      leading="close"
      title={t('reports.form.title')}
      subtitle={event?.title}
      footer={
        <Button label={t('reports.form.submit')} isLoading={isSending} onPress={submitReport} />
      }
    >
      <FormChoice
        control={control}
        name="category"
        rules={createFieldRules(CATEGORY_CONSTRAINT, { required: true })}
        label={t('reports.form.category')}
        options={getCategoryOptions(t)}
      />
      {messageId ? (
        <ReportedMessage messageId={messageId} />
      ) : (
        <TargetField control={control} query={targetsQuery} initialUserId={targetUserId} />
      )}
      <RecipientNotice control={control} targets={targetsQuery.currentData?.items} />
      <FormTextField
        multiline
        control={control}
        name="text"
        rules={createFieldRules(TEXT_CONSTRAINT, { required: true })}
        label={t('reports.form.text')}
        placeholder={t('reports.form.textPlaceholder')}
        hint={t('reports.form.textHint', {
          min: TEXT_CONSTRAINT.minLength,
          max: TEXT_CONSTRAINT.maxLength,
        })}
      />
      <ImagesField control={control} />
      <DiscardDialog title={t('reports.form.discardTitle')} {...discardDialogProps} />
    </Screen>
  );
};

export default ReportFormScreen;
