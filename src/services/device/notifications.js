import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPermission } from './permissions';

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const getPermissionStatus = (settings) => PERMISSION_STATUSES[settings.authorizationStatus];

// Android 12 and later gate exact alarms behind a permission. notifee reports ENABLED on iOS.
const canScheduleExactly = async () =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

const buildNotification = async ({ id, title, body, data, channelName }) => ({
  id,
  title,
  body,
  data,
  android: {
    channelId: await notifee.createChannel({
      id: 'events',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    // Without a pressAction, a tap does not open the app.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

const scheduleNotification = async (notification) =>
  notifee.createTriggerNotification(await buildNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.fireAt,
    alarmManager: {
      type: (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });

const listScheduled = async () =>
  (await notifee.getTriggerNotifications()).map(({ notification, trigger }) => ({
    id: notification.id,
    title: notification.title,
    body: notification.body,
    data: notification.data,
    fireAt: trigger.timestamp,
  }));

/** Returns `onPress(listener)`. A press that precedes the listener is buffered for it. */
const observePresses = () => {
  let pressListener = null;
  let bufferedData = null;
  // iOS reports the press that launched the app as an event; Android has to be asked.
  let isLaunchPressPending = Platform.OS === 'android';

  const deliverPress = (data) => {
    bufferedData = pressListener ? null : data;
    pressListener?.(data);
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification.data);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    pressListener = listener;
    if (bufferedData) {
      deliverPress(bufferedData);
    } else if (isLaunchPressPending) {
      notifee
        .getInitialNotification()
        .then((launch) => launch && deliverPress(launch.notification.data));
    }
    isLaunchPressPending = false;
    return () => {
      pressListener = null;
    };
  };
};

/**
 * A notification is `{id, title, body, channelName, data}`, with only strings in `data`.
 * A scheduled one adds `fireAt`, in epoch milliseconds.
 */
export const createNotifications = (storage) => ({
  ...createPermission({
    name: 'notifications',
    storage,
    readStatus: async () => getPermissionStatus(await notifee.getNotificationSettings()),
    requestStatus: async () => getPermissionStatus(await notifee.requestPermission()),
  }),
  canScheduleExactly,
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  listScheduled,
  schedule: scheduleNotification,
  display: async (notification) =>
    notifee.displayNotification(await buildNotification(notification)),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onPress: observePresses(),
});
