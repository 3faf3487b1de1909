import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';

const GuestNamesField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('entries.guests.label')}
      hint={t('entries.guests.hint')}
      multiline
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default GuestNamesField;
