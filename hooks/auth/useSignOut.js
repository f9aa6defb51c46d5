import { revokeRefreshToken } from '../../services/api/auth';
import { eraseUnsentData } from '../../services/chat/startChat';
import { clearCredentials, getCredentials } from '../../services/credentials';
import { requestConfirmation } from '../../state/dialogStore';
import { listEntries } from '../../state/outboxStore';
import { formatCount } from '../../utils/text';

function describeSignOut(unsentCount) {
  if (unsentCount === 0) {
    return 'You can sign back in with an emailed code.';
  }
  const unsentText = formatCount(unsentCount, 'unsent message or change', 'unsent messages or changes');
  return `${unsentText} will be deleted from this phone.`;
}

/** Returns a function that asks for confirmation, with a warning about anything unsent, and signs out. */
export default function useSignOut() {
  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: describeSignOut(listEntries().length),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    const credentials = getCredentials();
    if (isConfirmed && credentials) {
      await eraseUnsentData(credentials.accountId);
      await clearCredentials();
      // Offline, the revocation fails; the token is gone from the device and expires on the server.
      await revokeRefreshToken(credentials.refreshToken).catch(() => {});
    }
  };
}
