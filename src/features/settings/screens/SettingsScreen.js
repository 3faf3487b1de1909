import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, Screen } from '../../../components';
import AppSection from '../components/AppSection';
import PrivacySection from '../components/PrivacySection';
import SignOutRow from '../components/SignOutRow';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen isScrollable title={t('settings.title')}>
      <ListSection title={t('common.tabs.profile')}>
        <ListRow
          icon="account-edit-outline"
          title={t('profile.edit.title')}
          subtitle={t('profile.edit.subtitle')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="card-account-details-outline"
          title={t('settings.playerDetails.title')}
          subtitle={t('settings.playerDetails.subtitle')}
          onPress={() => navigation.navigate('PlayerDetails')}
        />
      </ListSection>
      <AppSection />
      <PrivacySection />
      <ListSection title={t('settings.sections.account')}>
        <SignOutRow />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
    </Screen>
  );
};

export default SettingsScreen;
