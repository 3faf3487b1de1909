import useCurrentUser from '../auth/useCurrentUser';

const useAreRemindersMuted = () =>
  Boolean(useCurrentUser()?.mutedNotificationCategories.includes('reminders'));

export default useAreRemindersMuted;
