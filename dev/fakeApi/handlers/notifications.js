const getInbox = (state) => state.notifications ?? [];

export default {
  listNotifications: ({ state }) => ({ items: getInbox(state), nextCursor: null }),
  getUnreadNotificationCount: ({ state }) => ({
    unreadCount: getInbox(state).filter((notification) => !notification.readAt).length,
  }),
  markNotificationsRead: ({ state, body }) => {
    const readAt = new Date().toISOString();
    state.notifications = getInbox(state).map((notification) =>
      !body.ids || body.ids.includes(notification.id) ? { ...notification, readAt } : notification,
    );
  },
};
