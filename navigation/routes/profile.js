export const PROFILE_ROUTES = {
  EditProfile: { getComponent: () => require('../../screens/profile/EditProfileScreen').default },
};
