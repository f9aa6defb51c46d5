import sql from 'sql-template-tag';
import { UnauthenticatedError } from '../errors.js';
import { roundCoordinate } from './geography.js';

/** A UserSummary of the `users` row in scope. */
export const USER_SUMMARY = sql`json_build_object(
  'id', users.id, 'handle', users.handle, 'displayName', users.display_name,
  'avatarUrl', '/media/' || users.avatar_media_id)`;

export function findOwnProfile(database, userId) {
  return database.queryRow(sql`
    SELECT users.id, accounts.id AS "authId", email, handle, display_name AS "displayName",
      '/media/' || avatar_media_id AS "avatarUrl", bio, account_type AS "accountType",
      home_lat AS "homeLat", home_lng AS "homeLng", home_area_name AS "homeAreaName",
      location_sharing AS "locationSharing", last_lat AS "lastLat", last_lng AS "lastLng",
      notification_settings AS "notificationSettings", status, users.created_at AS "createdAt",
      (SELECT id FROM stores WHERE owner_id = users.id) AS "storeId"
    FROM users JOIN accounts ON accounts.id = users.id WHERE users.id = ${userId}`);
}

export function findUserByHandle(database, handle) {
  return database.queryRow(sql`SELECT id FROM users WHERE handle = ${handle}`);
}

/** Serialises transactions that act for one user, and refuses one that waited for the account's deletion. */
export async function lockUser(transaction, userId) {
  const user = await transaction.queryRow(sql`SELECT status FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  if (user?.status === 'deleted') {
    throw new UnauthenticatedError();
  }
}

export function insertUserIfMissing(database, { userId, displayName, accountType, now }) {
  return database.execute(sql`
    INSERT INTO users (id, display_name, account_type, created_at)
    VALUES (${userId}, ${displayName}, ${accountType}, ${now}) ON CONFLICT (id) DO NOTHING`);
}

export function updateUser(database, profile) {
  return database.execute(sql`
    UPDATE users SET handle = ${profile.handle}, display_name = ${profile.displayName},
      avatar_media_id = ${profile.avatarMediaId}, bio = ${profile.bio}, account_type = ${profile.accountType},
      home_lat = ${profile.homeLat}, home_lng = ${profile.homeLng}, home_area_name = ${profile.homeAreaName},
      location_sharing = ${profile.locationSharing}, notification_settings = ${profile.notificationSettings}
    WHERE id = ${profile.id}`);
}

export function roundPoint(database, { lat, lng }) {
  return database.queryRow(sql`SELECT ${roundCoordinate(lat)} AS lat, ${roundCoordinate(lng)} AS lng`);
}

/** Stores as much of `position` as the user's sharing choice allows: all of it, a rounded one, or none. */
export function updatePosition(database, { userId, position, now }) {
  const selectCoordinate = (coordinate) =>
    sql`CASE location_sharing WHEN 'exact' THEN ${coordinate} WHEN 'approximate' THEN ${roundCoordinate(coordinate)} END`;
  return database.execute(sql`
    UPDATE users SET last_lat = ${selectCoordinate(position.lat)}, last_lng = ${selectCoordinate(position.lng)},
      exact_position_at = CASE location_sharing WHEN 'exact' THEN ${now}::timestamptz END
    WHERE id = ${userId}`);
}

export function roundPositionsReportedBefore(database, cutoff) {
  return database.execute(sql`
    UPDATE users SET last_lat = ${roundCoordinate(sql`last_lat`)}, last_lng = ${roundCoordinate(sql`last_lng`)},
      exact_position_at = NULL
    WHERE id IN (SELECT id FROM users WHERE exact_position_at <= ${cutoff} FOR NO KEY UPDATE SKIP LOCKED)`);
}
