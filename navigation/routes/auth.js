export const SIGN_IN_ROUTES = {
  Welcome: { getComponent: () => require('../../screens/auth/WelcomeScreen').default },
  EnterCode: { getComponent: () => require('../../screens/auth/EnterCodeScreen').default },
};

export const PROFILE_SETUP_ROUTES = {
  ProfileSetup: { getComponent: () => require('../../screens/profile/ProfileSetupScreen').default },
};

export const STORE_SETUP_ROUTES = {
  StoreSetup: { getComponent: () => require('../../screens/stores/StoreSetupScreen').default },
};
