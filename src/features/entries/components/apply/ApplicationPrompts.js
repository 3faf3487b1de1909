import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { constraints } from '../../../../api/generated/constraints';
import { ConfirmDialog, TextField } from '../../../../components';
import ProfileValuesModal from './ProfileValuesModal';

/** `application` is the result of `useApplication`. */
const ApplicationPrompts = ({ application }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prompt, password, isLoading, sendApplication, closePrompt } = application;

  const openSettings = () => {
    closePrompt();
    navigation.navigate('PlayerDetails');
  };

  return (
    <>
      <ConfirmDialog
        isVisible={prompt === 'password'}
        icon="lock-outline"
        title={t('entries.password.title')}
        message={t('entries.password.message')}
        confirmLabel={t('entries.apply.action')}
        isLoading={isLoading}
        onConfirm={sendApplication}
        onClose={closePrompt}
      >
        <TextField
          label={t('entries.password.label')}
          value={password}
          error={application.passwordError}
          onChangeText={application.changePassword}
          onSubmitEditing={sendApplication}
          maxLength={constraints.Application.password.maxLength}
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </ConfirmDialog>
      <ProfileValuesModal
        isVisible={prompt === 'profile'}
        missingFields={application.missingFields}
        isApplying={isLoading}
        onSaved={sendApplication}
        onClose={closePrompt}
      />
      <ConfirmDialog
        isVisible={prompt === 'notEligible'}
        icon="account-cancel-outline"
        title={t('entries.notEligible.title')}
        message={t('entries.notEligible.message')}
        confirmLabel={t('entries.notEligible.action')}
        cancelLabel={t('common.actions.close')}
        onConfirm={openSettings}
        onClose={closePrompt}
      />
    </>
  );
};

export default ApplicationPrompts;
