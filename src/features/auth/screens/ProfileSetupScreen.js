import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, FieldFrame, Screen, SegmentedControl } from '../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { LANGUAGES } from '../../../i18n';
import { languageSelected } from '../../../store/preferencesSlice';
import ProfileForm from '../components/ProfileForm';
import useCurrentUser from '../useCurrentUser';
import useProfileForm from '../useProfileForm';
import useSignOut from '../useSignOut';

const ProfileSetupScreen = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const { form, saveProfile, isSaving } = useProfileForm();

  return (
    <Screen
      title={t('auth.profile.title')}
      subtitle={user.email}
      leading="none"
      actions={
        <Button
          variant="text"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          label={t('auth.profile.signOut')}
          onPress={signOut}
        />
      }
      isScrollable
      footer={
        <Button label={t('auth.profile.continue')} isLoading={isSaving} onPress={saveProfile} />
      }
    >
      <ProfileForm form={form} />
      <FieldFrame label={t('auth.profile.language')}>
        <SegmentedControl
          role="radiogroup"
          label={t('auth.profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={i18n.language}
          onChange={(language) => dispatch(languageSelected(language))}
        />
      </FieldFrame>
    </Screen>
  );
};

export default ProfileSetupScreen;
