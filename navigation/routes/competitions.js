export const COMPETITION_ROUTES = {
  Competition: {
    path: 'events/:eventId/competition',
    getComponent: () => require('../../screens/competitions/CompetitionScreen').default,
  },
  ManualPairing: { getComponent: () => require('../../screens/competitions/ManualPairingScreen').default },
};
