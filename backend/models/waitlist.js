import sql from 'sql-template-tag';
import { canSeeSession } from './visibility.js';

export function preapproveWaitlistEntry(database, { sessionId, userId }) {
  return database.execute(sql`
    UPDATE attendances SET is_preapproved = true WHERE session_id = ${sessionId} AND user_id = ${userId}`);
}

/** Removes users who are no longer active or may no longer see the session, as after a block. */
export function removeIneligibleWaitlistEntries(database, sessionId) {
  return database.execute(sql`
    UPDATE attendances entries SET rsvp = 'left' FROM sessions
    WHERE sessions.id = ${sessionId} AND entries.session_id = sessions.id AND entries.rsvp = 'waitlisted' AND (
      (SELECT status FROM users WHERE id = entries.user_id) <> 'active'
      OR ${canSeeSession(sql`entries.user_id`)} IS NOT TRUE
    )`);
}

export function listFirstWaitlistEntries(database, { sessionId, limit }) {
  return database.queryRows(sql`
    SELECT user_id AS "userId", is_preapproved AS "isPreapproved" FROM attendances
    WHERE session_id = ${sessionId} AND rsvp = 'waitlisted' ORDER BY rsvp_sequence LIMIT ${limit}`);
}
