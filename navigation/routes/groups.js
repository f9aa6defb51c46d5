export const GROUP_ROUTES = {
  GroupPage: { path: 'groups/:groupId', getComponent: () => require('../../screens/groups/GroupPageScreen').default },
  GroupMembers: { getComponent: () => require('../../screens/groups/GroupMembersScreen').default },
  CreateGroup: { getComponent: () => require('../../screens/groups/CreateGroupScreen').default },
  EditGroup: { getComponent: () => require('../../screens/groups/EditGroupScreen').default },
  Communities: { getComponent: () => require('../../screens/groups/CommunitiesScreen').default },
};
