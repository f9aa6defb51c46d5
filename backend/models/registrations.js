import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

/** The states that count against the entry cap. A player who drops out of a competition keeps the entry. */
export const ENTRY_STATES = ['registered', 'checkedIn', 'dropped'];

/** A condition on the `registrations` row in scope. */
export const IS_ENTRY = sql`registrations.state = ANY (${ENTRY_STATES})`;

/** For the `events` row in scope. */
export const ENTRY_COUNT = sql`(SELECT count(*) FROM registrations WHERE event_id = events.id AND ${IS_ENTRY})`;

export async function findRegistrationState(database, { eventId, userId }) {
  const registration = await database.queryRow(sql`
    SELECT state FROM registrations WHERE event_id = ${eventId} AND user_id = ${userId}`);
  return registration?.state ?? null;
}

export function insertRegistration(database, { eventId, userId, state, now }) {
  return database.execute(sql`
    INSERT INTO registrations (event_id, user_id, state, registered_at) VALUES (${eventId}, ${userId}, ${state}, ${now})`);
}

export function updateRegistrationState(database, { eventId, userId, state }) {
  return database.execute(sql`
    UPDATE registrations SET state = ${state} WHERE event_id = ${eventId} AND user_id = ${userId}`);
}

export function deleteRegistration(database, { eventId, userId }) {
  return database.execute(sql`DELETE FROM registrations WHERE event_id = ${eventId} AND user_id = ${userId}`);
}

/** Entrants and the waitlist. */
export async function listRegistrantIds(database, eventId) {
  const rows = await database.queryRows(sql`
    SELECT user_id AS "userId" FROM registrations WHERE event_id = ${eventId} AND state <> 'removed'`);
  return rows.map((row) => row.userId);
}

/**
 * Gives each free entry to the next in line, and resolves to their ids. Requires the event's row lock.
 * Skips suspended users and users blocked with the organising store's owner.
 */
export async function registerWaitlistedUsers(transaction, { eventId, now }) {
  const storeOwnerId = sql`(
    SELECT owner_id FROM stores JOIN events ON events.store_id = stores.id WHERE events.id = ${eventId})`;
  // Without a cap the limit is NULL, which means no limit.
  const freeEntryCount = sql`(SELECT entry_cap - least(entry_cap, ${ENTRY_COUNT}) FROM events WHERE id = ${eventId})`;
  const rows = await transaction.queryRows(sql`
    UPDATE registrations SET state = 'registered', registered_at = ${now}
    WHERE event_id = ${eventId} AND user_id = ANY (ARRAY(
      SELECT user_id FROM registrations JOIN users ON users.id = registrations.user_id
      WHERE event_id = ${eventId} AND state = 'waitlisted' AND ${canSeeUser(storeOwnerId)}
      ORDER BY sequence LIMIT ${freeEntryCount}
    ))
    RETURNING user_id AS "userId"`);
  return rows.map((row) => row.userId);
}

export function listRegistrations(database, { eventId, viewerId, states, afterSequence, limit }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, state, registered_at AS "registeredAt", sequence
    FROM registrations JOIN users ON users.id = registrations.user_id
    WHERE event_id = ${eventId} AND state = ANY (${states}) AND sequence > ${afterSequence} AND ${canSeeUser(viewerId)}
    ORDER BY sequence LIMIT ${limit}`);
}
