import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { EmptyState, IconButton, PagedList, Screen, SkeletonList } from '../../../components';
import {
  notificationList,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} from '../api';
import NotificationCard from '../components/NotificationCard';
import useOpenNotification from '../useOpenNotification';

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const query = notificationList.useList({});
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const [markRead, { isLoading }] = useAction(useMarkNotificationsReadMutation);
  const openNotification = useOpenNotification();

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      disabled={isLoading}
      onPress={() => markRead({ body: {} })}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : undefined
      }
      actions={markAllButton}
    >
      <PagedList
        query={query}
        gap="sm"
        skeleton={<SkeletonList variant="block" count={5} height={88} />}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={openNotification} />
        )}
        empty={
          <EmptyState
            icon="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
