import { useTranslation } from 'react-i18next';

import { ListGroup, Screen, SwitchRow, Text } from '../../../components';
import useAccountSettings from '../useAccountSettings';

const CATEGORY_ICONS = {
  reminders: 'alarm',
  entries: 'ticket-confirmation-outline',
  events: 'calendar-edit',
  matches: 'sword-cross',
  messages: 'message-text-outline',
  achievements: 'medal-outline',
};

const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const { account, saveChanges } = useAccountSettings();
  const mutedCategories = account.mutedNotificationCategories;

  const saveCategory = (category, isEnabled) =>
    saveChanges({
      mutedNotificationCategories: isEnabled
        ? mutedCategories.filter((mutedCategory) => mutedCategory !== category)
        : [...mutedCategories, category],
    });

  return (
    <Screen isScrollable title={t('settings.notifications.title')}>
      <Text color="textSecondary">{t('settings.notifications.explanation')}</Text>
      <ListGroup>
        {Object.entries(CATEGORY_ICONS).map(([category, icon]) => (
          <SwitchRow
            key={category}
            icon={icon}
            title={t(`settings.notifications.categories.${category}.title`)}
            subtitle={t(`settings.notifications.categories.${category}.subtitle`)}
            value={!mutedCategories.includes(category)}
            onValueChange={(isEnabled) => saveCategory(category, isEnabled)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
};

export default NotificationSettingsScreen;
