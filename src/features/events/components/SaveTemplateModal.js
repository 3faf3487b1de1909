import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import useAction from '../../../api/useAction';
import { Banner, BottomSheet, Button, FormTextField } from '../../../components';
import { useCreateTemplateMutation } from '../api';

const NAME_RULES = createFieldRules(constraints.NewTemplate.name, { required: true });
const NAME_TAKEN_CODE = 'template_name_taken';

/** `eventFields` is an event, or the body of an event request. */
const SaveTemplateModal = ({ eventFields, isVisible, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ values: { name: eventFields?.title ?? '' } });
  const [createTemplate, { isLoading, error, originalArgs }] = useAction(
    useCreateTemplateMutation,
    {
      form,
      successMessage: t('events.templates.saved'),
      handledCodes: [NAME_TAKEN_CODE],
    },
  );
  const typedName = form.watch('name');
  const shouldReplace = error?.code === NAME_TAKEN_CODE && originalArgs.body.name === typedName;

  const submitName = form.handleSubmit(async ({ name }) => {
    const body = { ...eventFields, password: undefined, name, shouldReplace };
    const result = await createTemplate({ body });
    if (!result.error) {
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('events.actions.saveTemplate')}
      subtitle={t('events.templates.saveHint')}
      footer={
        <Button
          label={shouldReplace ? t('events.templates.replace') : t('common.actions.save')}
          isLoading={isLoading}
          onPress={submitName}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={NAME_RULES}
        label={t('events.templates.name')}
      />
      {shouldReplace && <Banner message={t('events.templates.nameTaken')} />}
    </BottomSheet>
  );
};

export default SaveTemplateModal;
