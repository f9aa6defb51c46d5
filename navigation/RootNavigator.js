import { useEffect } from 'react';
import QueryBoundary from '../components/ui/QueryBoundary';
import Wordmark from '../components/auth/Wordmark';
import useOwnProfile from '../hooks/profile/useOwnProfile';
import { useAuthStore } from '../state/authStore';
import { holdIncomingLinks } from './linking';
import MainNavigator from './MainNavigator';
import { PROFILE_SETUP_ROUTES, SIGN_IN_ROUTES } from './routes/auth';
import StackNavigator from './StackNavigator';

function SignedInNavigator() {
  const profileQuery = useOwnProfile();
  return (
    <QueryBoundary query={profileQuery} skeleton={<Wordmark isCentred />}>
      {(profile) => (profile ? <MainNavigator /> : <StackNavigator routes={PROFILE_SETUP_ROUTES} />)}
    </QueryBoundary>
  );
}

export default function RootNavigator() {
  const accountId = useAuthStore((state) => state.credentials?.accountId);
  useEffect(holdIncomingLinks, []);
  return accountId ? <SignedInNavigator key={accountId} /> : <StackNavigator routes={SIGN_IN_ROUTES} />;
}
