import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import { FormTextField } from '../../../components';

const NAME_RULES = createFieldRules(constraints.NewTeam.name, { required: true });

const TeamNameField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('teams.name')}
      rules={NAME_RULES}
      autoCapitalize="words"
      autoComplete="off"
      {...fieldProps}
    />
  );
};

export default TeamNameField;
