import { requireAvailable } from '../errors.js';
import { countCollectionItems, listCollectionItems, listCollectionPreview } from '../models/collections.js';
import { findFriendCounts, findFriendState } from '../models/friendships.js';
import { findHeadToHead } from '../models/headToHead.js';
import { findLastGame, findStatsSummary } from '../models/stats.js';
import { findVisibleProfile } from '../models/userProfiles.js';

const COLLECTION_PREVIEW_COUNT = 10;

export async function requireVisibleProfile(database, { userId, viewerId }) {
  return requireAvailable(await findVisibleProfile(database, { userId, viewerId }));
}

async function getOwnerFields(database, userId) {
  const [friendCounts, lastGame] = await Promise.all([
    findFriendCounts(database, userId),
    findLastGame(database, { userId }),
  ]);
  return { friendState: 'self', ...friendCounts, lastGame: lastGame ?? null };
}

async function getVisitorFields(database, { userId, viewerId }) {
  const [friendState, headToHead] = await Promise.all([
    findFriendState(database, { userId: viewerId, otherUserId: userId }),
    findHeadToHead(database, { filter: { userId: viewerId }, opponentId: userId }),
  ]);
  return { friendState, headToHead };
}

export async function getUserProfile({ database }, { userId, viewerId }) {
  const profile = await requireVisibleProfile(database, { userId, viewerId });
  const [stats, collectionCount, collectionPreview, viewerFields] = await Promise.all([
    findStatsSummary(database, userId),
    countCollectionItems(database, userId),
    listCollectionPreview(database, { userId, limit: COLLECTION_PREVIEW_COUNT }),
    userId === viewerId ? getOwnerFields(database, userId) : getVisitorFields(database, { userId, viewerId }),
  ]);
  return { ...profile, stats, collectionCount, collectionPreview, ...viewerFields };
}

export async function getUserCollection({ database }, { userId, viewerId }) {
  await requireVisibleProfile(database, { userId, viewerId });
  return { items: await listCollectionItems(database, userId), nextCursor: null };
}

export async function getHeadToHead({ database }, { userId, viewerId, ...filter }) {
  await requireVisibleProfile(database, { userId, viewerId });
  return findHeadToHead(database, { filter: { ...filter, userId: viewerId }, opponentId: userId });
}
