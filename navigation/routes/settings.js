export const SETTINGS_ROUTES = {
  Settings: { path: 'settings', getComponent: () => require('../../screens/settings/SettingsScreen').default },
  NotificationSettings: { getComponent: () => require('../../screens/settings/NotificationSettingsScreen').default },
  BlockedUsers: { getComponent: () => require('../../screens/settings/BlockedUsersScreen').default },
  About: { getComponent: () => require('../../screens/settings/AboutScreen').default },
  Report: { getComponent: () => require('../../screens/settings/ReportScreen').default },
};
