import { formatDateTime } from '../../utils/dates';
import { getKindOptions, isKnownKind } from './kinds';

const SOON_MINUTES = 30;

const getTitle = ({ kind, parameters }, t) => {
  if (kind === 'reminder' && parameters.minutesBefore <= SOON_MINUTES) {
    return t('notifications.startingSoon');
  }
  if (kind === 'match_live' && parameters.station) {
    return t('notifications.matchLiveAtStation', { station: parameters.station });
  }
  return isKnownKind(kind) ? t(`notifications.kinds.${kind}`) : t('notifications.unknownKind');
};

/** Returns the translated `{title, body}` of a notification. */
export const describeNotification = (notification, t) => {
  const { kind, event } = notification;
  const startAt = getKindOptions(kind).showsStart && event.startAt;
  return {
    title: getTitle(notification, t),
    body: [event?.title, startAt && formatDateTime(startAt)].filter(Boolean).join('\n'),
  };
};

/** Converts a notification to the argument of the `notifications` device service. */
export const buildDeviceNotification = (notification, t) => ({
  id: notification.id,
  ...describeNotification(notification, t),
  channelName: t('notifications.channelName'),
  data: { notification: JSON.stringify(notification) },
});

/** Returns the notification in the `data` of `buildDeviceNotification`. */
export const parseDeviceData = (data) => JSON.parse(data.notification);
