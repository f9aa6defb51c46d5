import { idSchema, searchTextSchema } from '@tablemoot/schemas/common';
import { z } from 'zod';
import { runInTransaction } from '../adapters/database.js';
import { ConflictError, ValidationError } from '../errors.js';
import {
  deleteFriendship,
  findFriendCounts,
  findFriendState,
  listFriendRequests,
  listFriends,
  lockUserPair,
  updateFriendshipState,
  upsertFriendRequest,
} from '../models/friendships.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { createNotification } from './notifications/createNotification.js';
import { requireVisibleProfile } from './users.js';

const MAX_LISTED_REQUEST_COUNT = 100;

const cursorSchema = z.tuple([searchTextSchema, idSchema]);

// A `pair` is `{userId, otherUserId}`, where `userId` is the user who acts.

/** Runs `applyChange(transaction, friendState)` with the pair locked, and resolves to the state after it. */
function changeFriendship({ database }, pair, applyChange) {
  if (pair.userId === pair.otherUserId) {
    throw new ValidationError({ userId: 'Choose someone other than yourself' });
  }
  return runInTransaction(database, async (transaction) => {
    await lockUserPair(transaction, pair);
    await requireVisibleProfile(transaction, { userId: pair.otherUserId, viewerId: pair.userId });
    await applyChange(transaction, await findFriendState(transaction, pair));
    return { friendState: await findFriendState(transaction, pair) };
  });
}

function notifyOtherUser(context, transaction, { userId, otherUserId, kind }) {
  const notification = { kind, userIds: [otherUserId], targetKind: 'user', targetId: userId, actorId: userId };
  return createNotification(context, transaction, notification);
}

async function completeFriendship(context, transaction, pair) {
  await updateFriendshipState(transaction, pair, 'accepted');
  await notifyOtherUser(context, transaction, { ...pair, kind: 'friendAccepted' });
}

/** Two users who request each other become friends. */
export async function requestFriendship(context, pair) {
  await context.rateLimiter.consume('contacts', pair.userId);
  return changeFriendship(context, pair, async (transaction, friendState) => {
    if (friendState === 'incoming') {
      await completeFriendship(context, transaction, pair);
    } else if (friendState === 'none') {
      const now = context.clock.getNow();
      await upsertFriendRequest(transaction, { requesterId: pair.userId, addresseeId: pair.otherUserId, now });
      await notifyOtherUser(context, transaction, { ...pair, kind: 'friendRequest' });
    }
  });
}

export function acceptFriendRequest(context, pair) {
  return changeFriendship(context, pair, async (transaction, friendState) => {
    if (friendState === 'incoming') {
      await completeFriendship(context, transaction, pair);
    } else if (friendState !== 'friends') {
      throw new ConflictError('no_friend_request', 'That request is no longer open');
    }
  });
}

export function declineFriendRequest(context, pair) {
  return changeFriendship(context, pair, async (transaction, friendState) => {
    if (friendState === 'incoming') {
      await updateFriendshipState(transaction, pair, 'declined');
    }
  });
}

/** Ends a friendship or withdraws a request. */
export function removeFriendship(context, pair) {
  return changeFriendship(context, pair, (transaction) => deleteFriendship(transaction, pair));
}

export async function getFriends({ database }, { userId, q, cursor, limit }) {
  const after = decodeCursor(cursor, cursorSchema);
  const [friends, incoming, outgoing, counts] = await Promise.all([
    listFriends(database, { userId, q, after, limit: limit + 1 }),
    listFriendRequests(database, { userId, direction: 'incoming', limit: MAX_LISTED_REQUEST_COUNT }),
    listFriendRequests(database, { userId, direction: 'outgoing', limit: MAX_LISTED_REQUEST_COUNT }),
    findFriendCounts(database, userId),
  ]);
  const page = buildPage(friends, { limit, getCursorValues: (friend) => [friend.displayName, friend.id] });
  return { ...page, incoming, outgoing, ...counts };
}
