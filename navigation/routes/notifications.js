export const NOTIFICATION_ROUTES = {
  Notifications: {
    path: 'notifications',
    getComponent: () => require('../../screens/notifications/NotificationsScreen').default,
  },
};
