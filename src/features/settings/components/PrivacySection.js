import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, OptionRow } from '../../../components';
import useAccountSettings from '../useAccountSettings';

const VISIBILITY_ICONS = { public: 'earth', participants: 'account-group', hidden: 'lock' };
const FIELD_ICONS = { games: 'gamepad-variant-outline', stats: 'chart-box-outline' };

const PrivacySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, saveChanges } = useAccountSettings();
  const visibilityOptions = Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.visibilities.${value}.label`),
    description: t(`settings.visibilities.${value}.description`),
  }));

  return (
    <ListSection title={t('settings.sections.privacy')}>
      {Object.entries(FIELD_ICONS).map(([fieldName, icon]) => (
        <OptionRow
          key={fieldName}
          icon={icon}
          title={t(`settings.visibilityFields.${fieldName}`)}
          options={visibilityOptions}
          value={account.visibility[fieldName]}
          onChange={(value) =>
            saveChanges({ visibility: { ...account.visibility, [fieldName]: value } })
          }
        />
      ))}
      <ListRow
        icon="account-cancel-outline"
        title={t('settings.blockedUsers')}
        subtitle={t('settings.blockedUsersSubtitle')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        icon="volume-off"
        title={t('messages.mute.title')}
        subtitle={t('settings.mutedUsersSubtitle')}
        onPress={() => navigation.navigate('MutedUsers')}
      />
    </ListSection>
  );
};

export default PrivacySection;
