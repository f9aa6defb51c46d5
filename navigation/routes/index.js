import { PROFILE_ROUTES } from './profile';
import { SESSION_ROUTES } from './sessions';

/** Each screen's module loads on its first use. Route params hold ids only. */
export const MAIN_ROUTES = {
  Tabs: { getComponent: () => require('../Tabs').default },
  ...PROFILE_ROUTES,
  ...SESSION_ROUTES,
};
