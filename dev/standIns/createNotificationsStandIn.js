import { createEmitter } from './createDeviceState';
import { createPermissionStandIn } from './createPermissionStandIn';

const omitNotification = (notifications, id) =>
  notifications.filter((notification) => notification.id !== id);

export const createNotificationsStandIn = (deviceState) => {
  const { getState, setState } = deviceState;
  const permission = createPermissionStandIn(deviceState, 'notificationPermission');
  const presses = createEmitter();

  const listScheduled = () => getState().scheduledNotifications;
  const listDisplayed = () => getState().displayedNotifications;
  const storeNotification = (stateKey, notification) =>
    setState({
      [stateKey]: [...omitNotification(getState()[stateKey], notification.id), notification],
    });
  const removeNotification = (id) =>
    setState({
      scheduledNotifications: omitNotification(listScheduled(), id),
      displayedNotifications: omitNotification(listDisplayed(), id),
    });

  return {
    service: {
      ...permission.service,
      listScheduled: async () => listScheduled(),
      schedule: async (notification) => storeNotification('scheduledNotifications', notification),
      display: async (notification) => storeNotification('displayedNotifications', notification),
      cancel: async (id) => removeNotification(id),
      cancelAll: async () => setState({ scheduledNotifications: [], displayedNotifications: [] }),
      onPress: presses.subscribe,
      canScheduleExactly: async () => getState().areExactAlarmsAllowed,
      openExactAlarmSettings: async () => setState({ areExactAlarmsAllowed: true }),
    },
    controls: {
      ...permission.controls,
      listScheduled,
      listDisplayed,
      setExactAlarmsAllowed: (areExactAlarmsAllowed) => setState({ areExactAlarmsAllowed }),
      press: (id) => {
        const notification = [...listDisplayed(), ...listScheduled()].find(
          (candidate) => candidate.id === id,
        );
        if (!notification) {
          throw new Error(`No displayed or scheduled notification has id ${id}.`);
        }
        removeNotification(id);
        presses.emit(notification.data);
      },
    },
  };
};
