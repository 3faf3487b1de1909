import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../../components';
import { FIELD_RULES } from '../../fieldRules';

const DescriptionStep = () => {
  const { t } = useTranslation();
  const { control } = useFormContext();

  return ['description', 'rules'].map((name) => (
    <FormTextField
      key={name}
      control={control}
      name={name}
      rules={FIELD_RULES[name]}
      multiline
      label={t(`editor.fields.${name}`)}
      placeholder={t(`editor.placeholders.${name}`)}
      hint={t('editor.hints.optional')}
    />
  ));
};

export default DescriptionStep;
