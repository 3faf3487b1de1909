import useCalendarUpdates from '../calendar/useCalendarUpdates';
import useIncomingNotifications from './useIncomingNotifications';
import useNotificationPresses from './useNotificationPresses';
import useReminderSync from './useReminderSync';

/** The app-wide effects of the inbox, reminders and calendar. */
const useNotificationEffects = () => {
  useCalendarUpdates();
  useIncomingNotifications();
  useNotificationPresses();
  useReminderSync();
};

export default useNotificationEffects;
