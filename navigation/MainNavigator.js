import { useState } from 'react';
import NotificationListener from '../components/notifications/NotificationListener';
import useSuspensionCheck from '../hooks/profile/useSuspensionCheck';
import { createLinking, navigationRef } from './linking';
import { MAIN_ROUTES } from './routes';
import StackNavigator from './StackNavigator';

const linking = createLinking(MAIN_ROUTES);

/** The app of a signed-in user with a profile: one stack around the tabs. */
export default function MainNavigator() {
  const [isReady, setIsReady] = useState(false);
  useSuspensionCheck();

  return (
    <>
      <StackNavigator ref={navigationRef} routes={MAIN_ROUTES} linking={linking} onReady={() => setIsReady(true)} />
      {isReady && <NotificationListener />}
    </>
  );
}
