export const RECORD_ROUTES = {
  UserProfile: {
    path: 'users/:userId',
    getComponent: () => require('../../screens/profile/UserProfileScreen').default,
  },
  Friends: { path: 'friends', getComponent: () => require('../../screens/friends/FriendsScreen').default },
  Collection: { path: 'collection', getComponent: () => require('../../screens/collection/CollectionScreen').default },
  UserCollection: { getComponent: () => require('../../screens/collection/UserCollectionScreen').default },
  CollectionItem: { getComponent: () => require('../../screens/collection/CollectionItemScreen').default },
  ImportCollection: { getComponent: () => require('../../screens/collection/ImportCollectionScreen').default },
  Stats: { path: 'stats', getComponent: () => require('../../screens/stats/StatsScreen').default },
  GameStats: { getComponent: () => require('../../screens/stats/GameStatsScreen').default },
};
