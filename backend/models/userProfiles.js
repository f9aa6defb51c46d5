import sql from 'sql-template-tag';
import { canSeeUser } from './visibility.js';

/** The home area is part of a user's location, so others get it only while location sharing is on. */
export function findVisibleProfile(database, { userId, viewerId }) {
  return database.queryRow(sql`
    SELECT id, handle, display_name AS "displayName", '/media/' || avatar_media_id AS "avatarUrl", bio,
      account_type AS "accountType", created_at AS "createdAt",
      CASE WHEN location_sharing <> 'off' OR id = ${viewerId} THEN home_area_name END AS "homeAreaName"
    FROM users WHERE id = ${userId} AND ${canSeeUser(viewerId)}`);
}
