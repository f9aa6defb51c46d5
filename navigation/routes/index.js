import { CHAT_ROUTES } from './chat';
import { COMPETITION_ROUTES } from './competitions';
import { EVENT_ROUTES } from './events';
import { GROUP_ROUTES } from './groups';
import { NOTIFICATION_ROUTES } from './notifications';
import { PROFILE_ROUTES } from './profile';
import { RECORD_ROUTES } from './record';
import { SESSION_ROUTES } from './sessions';
import { SETTINGS_ROUTES } from './settings';
import { STORE_ROUTES } from './stores';

/** Each screen's module loads on its first use. Route params hold ids only. */
export const MAIN_ROUTES = {
  Tabs: { getComponent: () => require('../Tabs').default },
  ...CHAT_ROUTES,
  ...COMPETITION_ROUTES,
  ...EVENT_ROUTES,
  ...GROUP_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...PROFILE_ROUTES,
  ...RECORD_ROUTES,
  ...SESSION_ROUTES,
  ...SETTINGS_ROUTES,
  ...STORE_ROUTES,
};
