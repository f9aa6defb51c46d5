export const SESSION_ROUTES = {
  SessionDetail: {
    path: 'sessions/:sessionId',
    getComponent: () => require('../../screens/sessions/SessionDetailScreen').default,
  },
  HostSession: { getComponent: () => require('../../screens/sessions/HostSessionScreen').default },
  HostAgain: { getComponent: () => require('../../screens/sessions/HostAgainScreen').default },
  EditSession: { getComponent: () => require('../../screens/sessions/EditSessionScreen').default },
  InvitePlayers: { getComponent: () => require('../../screens/sessions/InvitePlayersScreen').default },
  ManageAttendees: { getComponent: () => require('../../screens/sessions/ManageAttendeesScreen').default },
  SessionGames: { getComponent: () => require('../../screens/sessions/SessionGamesScreen').default },
  RecordResults: { getComponent: () => require('../../screens/results/RecordResultsScreen').default },
  DisputeResults: { getComponent: () => require('../../screens/results/DisputeResultsScreen').default },
};
