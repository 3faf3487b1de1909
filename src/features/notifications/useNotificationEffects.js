import useIncomingNotifications from './useIncomingNotifications';
import useNotificationPresses from './useNotificationPresses';
import useReminderSync from './useReminderSync';

/** The app-wide effects of the inbox and the reminders. */
const useNotificationEffects = () => {
  useIncomingNotifications();
  useNotificationPresses();
  useReminderSync();
};

export default useNotificationEffects;
