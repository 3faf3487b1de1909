import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../../components';
import { FIELD_RULES } from '../../fieldRules';
import GameFields from '../GameFields';
import TemplatePicker from '../TemplatePicker';

const BasicsStep = ({ isBlank }) => {
  const { t } = useTranslation();
  const { control } = useFormContext();

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={FIELD_RULES.title}
        label={t('editor.fields.title')}
        placeholder={t('editor.placeholders.title')}
        autoCapitalize="words"
      />
      <GameFields />
      {isBlank && <TemplatePicker />}
    </>
  );
};

export default BasicsStep;
