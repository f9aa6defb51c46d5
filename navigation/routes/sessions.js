export const SESSION_ROUTES = {
  SessionDetail: {
    path: 'sessions/:sessionId',
    getComponent: () => require('../../screens/sessions/SessionDetailScreen').default,
  },
  HostSession: { getComponent: () => require('../../screens/sessions/HostSessionScreen').default },
  EditSession: { getComponent: () => require('../../screens/sessions/EditSessionScreen').default },
};
