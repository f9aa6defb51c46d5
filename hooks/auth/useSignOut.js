import { revokeRefreshToken } from '../../services/api/auth';
import { clearCredentials, getCredentials } from '../../services/credentials';
import { requestConfirmation } from '../../state/dialogStore';

/** Returns a function that asks for confirmation and signs out. */
export default function useSignOut() {
  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'You can sign back in with an emailed code.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      const { refreshToken } = getCredentials();
      await clearCredentials();
      // Offline, the revocation fails; the token is gone from the device and expires on the server.
      await revokeRefreshToken(refreshToken).catch(() => {});
    }
  };
}
