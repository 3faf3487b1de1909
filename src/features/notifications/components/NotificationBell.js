import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useGetUnreadNotificationCountQuery } from '../api';

const NotificationBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
