import { useTranslation } from 'react-i18next';

import { Button, DiscardDialog, Screen } from '../../../components';
import useExitGuard from '../../../navigation/useExitGuard';
import ProfileForm from '../../auth/components/ProfileForm';
import useProfileForm from '../../auth/useProfileForm';

const EditProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { form, saveProfile, isSaving } = useProfileForm({
    onSaved: () => exitGuard.exitWithoutAsking(navigation.goBack),
  });
  const exitGuard = useExitGuard({ hasUnsavedChanges: form.formState.isDirty });

  return (
    <Screen
      isScrollable
      title={t('profile.edit.title')}
      footer={
        <Button label={t('common.actions.save')} isLoading={isSaving} onPress={saveProfile} />
      }
    >
      <ProfileForm form={form} />
      <DiscardDialog
        isVisible={exitGuard.isAsking}
        onConfirm={exitGuard.confirmExit}
        onClose={exitGuard.cancelExit}
      />
    </Screen>
  );
};

export default EditProfileScreen;
