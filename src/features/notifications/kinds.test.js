import openApi from '../../../server/openapi.json';
import i18n from '../../i18n';
import { stackRoutes } from '../../navigation/routes';
import { describeNotification } from './describeNotification';
import { getNotificationRoute, isKnownKind } from './kinds';

const SERVER_KINDS = openApi.components.schemas.Notification.properties.kind.enum;

const buildNotification = (kind, fields) => ({
  kind,
  parameters: {},
  event: { id: 'event-1', title: 'Winter Cup', startAt: null, isDeleted: false },
  ...fields,
});

test.each(SERVER_KINDS)('%s has an icon and a title', (kind) => {
  expect(isKnownKind(kind)).toBe(true);
  expect(i18n.exists(`notifications.kinds.${kind}`)).toBe(true);
});

test.each(SERVER_KINDS)('%s opens a screen that exists', (kind) => {
  const [routeName] = getNotificationRoute(buildNotification(kind));

  expect(stackRoutes.map((route) => route.name)).toContain(routeName);
});

test('a notification of a deleted event opens nothing', () => {
  const notification = buildNotification('event_cancelled', { event: { isDeleted: true } });

  expect(getNotificationRoute(notification)).toBeNull();
});

test('a kind from a newer server gets a general title', () => {
  expect(describeNotification(buildNotification('prize_sent'), i18n.t)).toEqual({
    title: "There's an update",
    body: 'Winter Cup',
  });
});
