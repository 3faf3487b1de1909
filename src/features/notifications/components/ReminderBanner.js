import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useGetNotificationPermissionQuery } from '../api';
import useAreRemindersMuted from '../useAreRemindersMuted';

/** Explains why reminders are off or may be late. Renders nothing when they work. */
const ReminderBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links, notifications } = useServices();
  const { data: permission } = useGetNotificationPermissionQuery();
  const areRemindersMuted = useAreRemindersMuted();

  if (areRemindersMuted || permission?.status === 'denied') {
    return (
      <Banner
        tone={areRemindersMuted ? 'neutral' : 'warning'}
        icon="bell-off-outline"
        title={t('notifications.reminders.off')}
        message={
          areRemindersMuted
            ? t('notifications.reminders.muted')
            : t('notifications.reminders.denied')
        }
        actionLabel={t('notifications.reminders.turnOn')}
        onAction={() =>
          areRemindersMuted ? navigation.navigate('NotificationSettings') : links.openSettings()
        }
      />
    );
  }
  if (permission?.status === 'granted' && !permission.canScheduleExactly) {
    return (
      <Banner
        tone="neutral"
        icon="alarm"
        title={t('notifications.reminders.inexact')}
        message={t('notifications.reminders.inexactMessage')}
        actionLabel={t('notifications.reminders.allow')}
        onAction={() => notifications.openExactAlarmSettings()}
      />
    );
  }
  return null;
};

export default ReminderBanner;
