import sql from 'sql-template-tag';
import { IS_ENTRY } from './registrations.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

/**
 * Everyone who is checked in or has been paired, in order of registration. Blocks do not apply to pairings.
 * `isActive` players take part in the next round.
 */
export function listCompetitors(database, eventId) {
  return database.queryRows(sql`
    SELECT users.id, ${USER_SUMMARY} AS user,
      (registrations.state IS NOT DISTINCT FROM 'checkedIn' AND users.status = 'active') AS "isActive"
    FROM users LEFT JOIN registrations ON registrations.event_id = ${eventId} AND registrations.user_id = users.id
    WHERE users.id = ANY (ARRAY(
      SELECT user_id FROM registrations WHERE event_id = ${eventId} AND state = 'checkedIn'
      UNION SELECT unnest(ARRAY[player_a_id, player_b_id]) FROM matches WHERE event_id = ${eventId}
    ))
    ORDER BY registrations.sequence, users.id`);
}

/** The organiser's check-in list, by name. It keeps a blocked player who is already playing, so they can be dropped. */
export function listRoster(database, { eventId, viewerId, limit }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, state
    FROM registrations JOIN users ON users.id = registrations.user_id
    WHERE event_id = ${eventId} AND ${IS_ENTRY} AND users.status = 'active'
      AND (state <> 'registered' OR ${canSeeUser(viewerId)})
    ORDER BY normalize_name(users.display_name), users.id LIMIT ${limit}`);
}

/** Checks in everyone on the roster who is only registered, and resolves to their ids. */
export async function checkInRegisteredPlayers(transaction, { eventId, viewerId }) {
  const rows = await transaction.queryRows(sql`
    UPDATE registrations SET state = 'checkedIn' FROM users
    WHERE users.id = user_id AND event_id = ${eventId} AND state = 'registered' AND ${canSeeUser(viewerId)}
    RETURNING user_id AS "userId"`);
  return rows.map((row) => row.userId);
}
