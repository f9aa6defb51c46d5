import { runInTransaction } from '../adapters/database.js';
import { ConflictError, requireAvailable } from '../errors.js';
import {
  deleteBlock,
  findBlockableUser,
  insertBlock,
  listBlockedUsers,
  removePairFromFutureSessions,
} from '../models/blocks.js';
import { deleteFriendship, lockUserPair } from '../models/friendships.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { timeCursorSchema } from '../utils/timeCursor.js';
import { promoteFromWaitlist } from './sessions/waitlist.js';

/** Notifies neither user. Resolves to false when `blockedId` names no account. */
export async function applyBlock(context, transaction, { blockerId, blockedId }) {
  const pair = { userId: blockerId, otherUserId: blockedId };
  await lockUserPair(transaction, pair);
  if (!(await findBlockableUser(transaction, blockedId))) {
    return false;
  }

  const now = context.clock.getNow();
  await insertBlock(transaction, { blockerId, blockedId, now });
  await deleteFriendship(transaction, pair);
  for (const sessionId of await removePairFromFutureSessions(transaction, { userIds: [blockerId, blockedId], now })) {
    await promoteFromWaitlist(context, transaction, { sessionId });
  }
  return true;
}

/** Also succeeds when the other user has blocked the caller, because a refusal would announce that block. */
export async function blockUser(context, { blockerId, blockedId }) {
  if (blockerId === blockedId) {
    throw new ConflictError('cannot_block_self', 'You can’t block yourself');
  }
  requireAvailable(
    await runInTransaction(context.database, (transaction) =>
      applyBlock(context, transaction, { blockerId, blockedId }),
    ),
  );
}

export function unblockUser({ database }, { blockerId, blockedId }) {
  return deleteBlock(database, { blockerId, blockedId });
}

export async function getBlockedUsers({ database }, { blockerId, cursor, limit }) {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await listBlockedUsers(database, { blockerId, after, limit: limit + 1 });
  const users = rows.map(({ user, blockedAt }) => ({ ...user, blockedAt }));
  return buildPage(users, { limit, getCursorValues: (user) => [user.blockedAt, user.id] });
}
