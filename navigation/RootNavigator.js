import { useEffect, useState } from 'react';
import QueryBoundary from '../components/ui/QueryBoundary';
import Wordmark from '../components/auth/Wordmark';
import useOwnProfile from '../hooks/profile/useOwnProfile';
import useViewerId from '../hooks/useViewerId';
import SuspendedScreen from '../screens/settings/SuspendedScreen';
import { navigationRef } from './linking';
import MainNavigator from './MainNavigator';
import { PROFILE_SETUP_ROUTES, SIGN_IN_ROUTES, STORE_SETUP_ROUTES } from './routes/auth';
import StackNavigator from './StackNavigator';

/** Opens the Store Page as soon as the main navigator is ready. Returns a cleanup function while it waits. */
function openStorePage(storeId) {
  const navigateToStore = () => navigationRef.navigate('StorePage', { storeId });
  return navigationRef.isReady() ? navigateToStore() : navigationRef.addListener('ready', navigateToStore);
}

/** Store Setup follows from the profile alone, so an unfinished one resumes on every launch. */
function ProfileNavigator({ profile: { accountType, storeId } }) {
  const needsStoreSetup = accountType === 'store' && !storeId;
  const [startedInStoreSetup] = useState(needsStoreSetup);

  useEffect(() => {
    if (startedInStoreSetup && storeId) {
      return openStorePage(storeId);
    }
  }, [startedInStoreSetup, storeId]);

  return needsStoreSetup ? <StackNavigator routes={STORE_SETUP_ROUTES} /> : <MainNavigator />;
}

function SignedInNavigator() {
  const profileQuery = useOwnProfile();
  // The refusal takes precedence over a profile that was cached before the suspension.
  if (profileQuery.error?.code === 'account_suspended') {
    return <SuspendedScreen />;
  }
  return (
    <QueryBoundary query={profileQuery} skeleton={<Wordmark isCentred />}>
      {(profile) =>
        profile ? <ProfileNavigator profile={profile} /> : <StackNavigator routes={PROFILE_SETUP_ROUTES} />
      }
    </QueryBoundary>
  );
}

export default function RootNavigator() {
  const accountId = useViewerId();
  return accountId ? <SignedInNavigator key={accountId} /> : <StackNavigator routes={SIGN_IN_ROUTES} />;
}
