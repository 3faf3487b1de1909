import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Screen } from '../../../components';
import ProfileForm from '../../auth/components/ProfileForm';
import useProfileForm from '../../auth/useProfileForm';
import useExitGuard from '../../editor/useExitGuard';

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
      <ConfirmDialog
        isDestructive
        isVisible={exitGuard.isAsking}
        icon="pencil-off-outline"
        title={t('reports.discard.reviewTitle')}
        message={t('reports.discard.message')}
        confirmLabel={t('reports.discard.confirm')}
        cancelLabel={t('reports.discard.cancel')}
        onConfirm={exitGuard.confirmExit}
        onClose={exitGuard.cancelExit}
      />
    </Screen>
  );
};

export default EditProfileScreen;
