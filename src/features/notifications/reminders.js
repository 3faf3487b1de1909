import moment from 'moment';

import { isEventActive } from '../events/eventRules';
import { buildDeviceNotification } from './describeNotification';

/** The server puts a reminder in the inbox at the same offsets. */
const REMINDER_OFFSETS_IN_MINUTES = [24 * 60, 30];
/** iOS keeps only 64 pending notifications. */
export const MAX_SCHEDULED_REMINDERS = 64;
/** notifee rejects a time that passes while the reminder is being scheduled. */
const MIN_DELAY_MS = 5000;

const buildReminder = ({ id, title, startAt }, minutesBefore, t) => ({
  ...buildDeviceNotification(
    // It has no ID, because it is not the inbox's copy.
    { kind: 'reminder', parameters: { minutesBefore }, event: { id, title, startAt } },
    t,
  ),
  id: `reminder:${id}:${minutesBefore}`,
  fireAt: moment(startAt).subtract(minutesBefore, 'minutes').valueOf(),
});

/** Returns the future reminders for `calendarEvents`, nearest first. */
export const planReminders = (calendarEvents, t) =>
  calendarEvents
    .filter((event) => event.myEntry?.status === 'approved' && isEventActive(event))
    .flatMap((event) =>
      REMINDER_OFFSETS_IN_MINUTES.map((minutesBefore) => buildReminder(event, minutesBefore, t)),
    )
    .filter((reminder) => reminder.fireAt > Date.now() + MIN_DELAY_MS)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);

/** Makes `reminders` the phone's only scheduled notifications. Scheduling an ID replaces it. */
export const reconcileReminders = async (notifications, reminders) => {
  const expectedIds = new Set(reminders.map((reminder) => reminder.id));
  const obsoleteReminders = (await notifications.listScheduled()).filter(
    ({ id }) => !expectedIds.has(id),
  );
  await Promise.all(obsoleteReminders.map(({ id }) => notifications.cancel(id)));
  await Promise.all(reminders.map((reminder) => notifications.schedule(reminder)));
};
