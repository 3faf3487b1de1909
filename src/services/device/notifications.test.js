import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '../../../test/support/createTestServices';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'reminder-1',
  title: 'Winter Cup',
  body: 'Starts in 30 minutes',
  channelName: 'Events',
  data: { path: 'e/1' },
  fireAt: Date.parse('2030-01-15T18:30:00Z'),
};

const createService = () => createNotifications(createTestServices().services.storage);
const emitBackgroundEvent = (type) =>
  notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail: { notification: REMINDER } });

afterEach(() => jest.clearAllMocks());

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with alarm setting %p, schedules alarm type %p', async (alarm, expectedType) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

  await createService().schedule(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: REMINDER.fireAt,
    alarmManager: { type: expectedType },
  });
});

test('delivers a press that preceded the listener', async () => {
  const service = createService();
  const listener = jest.fn();
  await emitBackgroundEvent(EventType.PRESS);

  service.onPress(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test('does not treat a dismissal as a press', async () => {
  const listener = jest.fn();
  createService().onPress(listener);

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers the press that launched the Android app to the first listener only', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({ notification: REMINDER });
  const service = createService();
  platform.restore();

  const data = await new Promise((resolve) => service.onPress(resolve));
  service.onPress(jest.fn());

  expect(data).toEqual(REMINDER.data);
  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
});
