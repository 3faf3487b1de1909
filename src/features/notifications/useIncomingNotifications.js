import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/ServicesContext';
import { useSocketEvent } from '../../services/socketHooks';
import { buildDeviceNotification } from './describeNotification';
import usePushGateway from './usePushGateway';

/** A chat that was opened without a `threadId` is matched by its event. */
const isChatOpen = (notification) => {
  const { threadId, isRoom } = notification.parameters;
  const { name, params = {} } = navigationRef.current?.getCurrentRoute() ?? {};
  if (name !== (isRoom ? 'Room' : 'Thread')) {
    return false;
  }
  return params.threadId ? params.threadId === threadId : params.eventId === notification.event.id;
};

// The phone has its own scheduled alert for each reminder.
const needsAlert = (notification) =>
  notification.kind === 'message_received'
    ? !isChatOpen(notification)
    : notification.kind !== 'reminder';

/** Refreshes the inbox and shows an OS alert when a notification arrives by socket or push. */
const useIncomingNotifications = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifications, crashReports } = useServices();

  const refetchInbox = useCallback(
    () => dispatch(baseApi.util.invalidateTags(['Notification'])),
    [dispatch],
  );

  const handleNotification = useCallback(
    async (notification) => {
      refetchInbox();
      try {
        if (needsAlert(notification) && (await notifications.getPermission()) === 'granted') {
          await notifications.display(buildDeviceNotification(notification, t));
        }
      } catch (error) {
        crashReports.reportError(error);
      }
    },
    [refetchInbox, notifications, crashReports, t],
  );

  useSocketEvent('notification:new', handleNotification);
  useSocketEvent('reminder', handleNotification);
  useSocketEvent('notification:read', refetchInbox);
  usePushGateway(handleNotification);
};

export default useIncomingNotifications;
