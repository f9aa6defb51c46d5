import { runInTransaction } from '../../adapters/database.js';
import {
  deleteAccountRow,
  deleteAttendance,
  eraseChatData,
  eraseProfile,
  eraseRelationships,
  eraseSessionData,
  eraseStoreName,
  lockFutureSessionsOfUser,
} from '../../models/accountDeletion.js';
import { lockUser } from '../../models/users.js';
import { removeUserFromCommunity } from '../community/removeUser.js';
import { cancelLockedSession } from '../sessions/hosting.js';
import { promoteFromWaitlist } from '../sessions/waitlist.js';

async function leaveFutureSessions(context, transaction, userId) {
  for (const session of await lockFutureSessionsOfUser(transaction, { userId, now: context.clock.getNow() })) {
    if (session.hostId === userId) {
      await cancelLockedSession(context, transaction, session);
    } else {
      await deleteAttendance(transaction, { sessionId: session.id, userId });
      await promoteFromWaitlist(context, transaction, { sessionId: session.id });
    }
  }
}

/** Also works for a suspended account, and for one without a profile. */
export function deleteAccount(context, { userId }) {
  return runInTransaction(context.database, async (transaction) => {
    await lockUser(transaction, userId);
    await leaveFutureSessions(context, transaction, userId);
    await eraseStoreName(transaction, userId);
    await removeUserFromCommunity(context, transaction, { userId });

    await eraseSessionData(transaction, userId);
    await eraseChatData(transaction, userId);
    await eraseRelationships(transaction, userId);
    await eraseProfile(transaction, userId);
    await deleteAccountRow(transaction, userId);
    transaction.afterCommit(() => context.realtime.disconnectUser(userId));
  });
}
