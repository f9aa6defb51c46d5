import { isUniqueViolation, runInTransaction } from '../adapters/database.js';
import { ConflictError, ValidationError } from '../errors.js';
import { findNearestPlace } from '../models/places.js';
import {
  findOwnProfile,
  findUserByHandle,
  insertUserIfMissing,
  lockUser,
  roundPoint,
  updatePosition,
  updateUser,
} from '../models/users.js';
import { resolveOwnedMediaId } from './media.js';

async function applyProfileChanges(transaction, { userId, changes, now }) {
  await lockUser(transaction, userId);
  const current = await findOwnProfile(transaction, userId);
  const profile = { ...current, ...changes };
  if (current.storeId && profile.accountType !== 'store') {
    throw new ValidationError({ accountType: 'An account with a store page stays a store account' });
  }
  const home = await roundPoint(transaction, { lat: profile.homeLat, lng: profile.homeLng });

  try {
    await updateUser(transaction, {
      ...profile,
      homeLat: home.lat,
      homeLng: home.lng,
      homeAreaName: (await findNearestPlace(transaction, home)).name,
      avatarMediaId:
        profile.avatarUrl &&
        (await resolveOwnedMediaId(transaction, { url: profile.avatarUrl, ownerId: userId, fieldName: 'avatarUrl' })),
      notificationSettings: { ...current.notificationSettings, ...changes.notificationSettings },
    });
  } catch (error) {
    throw isUniqueViolation(error, 'users_handle_key')
      ? new ConflictError('handle_taken', 'That handle is taken')
      : error;
  }

  if (profile.locationSharing !== current.locationSharing && profile.locationSharing !== 'exact') {
    // Storing the position again rounds or erases it as the new choice requires.
    await updatePosition(transaction, { userId, position: { lat: current.lastLat, lng: current.lastLng }, now });
  }
  return findOwnProfile(transaction, userId);
}

/** A repeat updates the profile, so that a retry after a lost response succeeds. */
export function createProfile({ database, clock }, { userId, fields }) {
  const now = clock.getNow();
  return runInTransaction(database, async (transaction) => {
    await insertUserIfMissing(transaction, { ...fields, userId, now });
    return applyProfileChanges(transaction, { userId, changes: fields, now });
  });
}

export function updateProfile({ database, clock }, { userId, changes }) {
  return runInTransaction(database, (transaction) =>
    applyProfileChanges(transaction, { userId, changes, now: clock.getNow() }),
  );
}

export function getOwnProfile({ database }, { userId }) {
  return findOwnProfile(database, userId);
}

export async function checkHandle({ database }, { handle, userId }) {
  const owner = await findUserByHandle(database, handle);
  return { isAvailable: !owner || owner.id === userId };
}

export function reportPosition({ database, clock }, { userId, position }) {
  return updatePosition(database, { userId, position, now: clock.getNow() });
}
