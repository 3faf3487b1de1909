import { useCallback } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useMarkNotificationsReadMutation } from './api';
import { getNotificationRoute } from './kinds';

/** Returns a function that marks a notification read and opens its screen. */
const useOpenNotification = () => {
  const [markRead] = useMarkNotificationsReadMutation();

  return useCallback(
    (notification) => {
      if (notification.id && !notification.readAt) {
        // A failure only leaves the notification unread, so it is not shown.
        markRead({ body: { ids: [notification.id] } });
      }
      const route = getNotificationRoute(notification);
      if (route) {
        navigationRef.navigate(...route);
      }
    },
    [markRead],
  );
};

export default useOpenNotification;
