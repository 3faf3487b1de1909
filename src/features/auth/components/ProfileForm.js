import { useTranslation } from 'react-i18next';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import { FormTextField } from '../../../components';
import AvatarField from './AvatarField';
import GamesField from './GamesField';

const DISPLAY_NAME_RULES = createFieldRules(constraints.AccountChanges.displayName, {
  required: true,
});

/** The avatar, name and games fields for the `form` of `useProfileForm`. */
const ProfileForm = ({ form: { control } }) => {
  const { t } = useTranslation();

  return (
    <>
      <AvatarField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        rules={DISPLAY_NAME_RULES}
        label={t('auth.profile.displayName')}
        hint={t('auth.profile.displayNameHint')}
        icon="account-outline"
        autoCorrect={false}
      />
      <GamesField control={control} />
    </>
  );
};

export default ProfileForm;
