import sql from 'sql-template-tag';
import { ATTENDEE_ORDER } from './sessionViews.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser, isFriendOf } from './visibility.js';

const MAX_LISTED_ATTENDEES = 500;

export async function findRsvp(database, { sessionId, userId }) {
  const attendance = await database.queryRow(sql`
    SELECT rsvp FROM attendances WHERE session_id = ${sessionId} AND user_id = ${userId}`);
  return attendance?.rsvp ?? null;
}

export async function listUserIdsByRsvp(database, { sessionId, rsvp }) {
  const rows = await database.queryRows(sql`
    SELECT user_id AS "userId" FROM attendances WHERE session_id = ${sessionId} AND rsvp = ${rsvp}`);
  return rows.map((row) => row.userId);
}

export function upsertAttendances(database, { sessionId, userIds, rsvp, now }) {
  return database.execute(sql`
    INSERT INTO attendances (session_id, user_id, rsvp, rsvp_at)
    SELECT ${sessionId}, unnest(${userIds}::uuid[]), ${rsvp}, ${now}
    ON CONFLICT (session_id, user_id) DO UPDATE
    SET rsvp = excluded.rsvp, rsvp_at = excluded.rsvp_at, rsvp_sequence = excluded.rsvp_sequence, is_preapproved = false`);
}

export function deleteInviteNotification(database, { sessionId, userId }) {
  return database.execute(sql`
    DELETE FROM notifications WHERE user_id = ${userId} AND target_id = ${sessionId} AND kind = 'invite'`);
}

export function countAttendances(database, sessionId) {
  return database.queryRow(sql`
    SELECT count(*) FILTER (WHERE rsvp = 'going') AS "goingCount",
      count(*) FILTER (WHERE rsvp = 'requested') AS "requestCount",
      count(*) FILTER (WHERE rsvp = 'waitlisted') AS "waitlistCount"
    FROM attendances WHERE session_id = ${sessionId}`);
}

/** Everyone sees who is going; only the host sees requests, the waitlist and invitations, in that order. */
export function listAttendees(database, { sessionId, viewerId }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, attendances.rsvp
    FROM attendances
    JOIN sessions ON sessions.id = attendances.session_id
    JOIN users ON users.id = attendances.user_id
    WHERE attendances.session_id = ${sessionId} AND ${canSeeUser(viewerId)}
      AND (attendances.rsvp = 'going' OR (sessions.host_id = ${viewerId} AND attendances.rsvp NOT IN ('left', 'removed')))
    ORDER BY array_position(ARRAY['going', 'requested', 'waitlisted', 'invited'], attendances.rsvp), ${ATTENDEE_ORDER}
    LIMIT ${MAX_LISTED_ATTENDEES}`);
}

/** The users among `userIds` that the host can see, with their relation to the host and the session. */
export function listInvitationCandidates(database, { sessionId, hostId, userIds }) {
  return database.queryRows(sql`
    SELECT users.id, ${isFriendOf(hostId, sql`users.id`)} AS "isFriend", attendances.rsvp
    FROM users LEFT JOIN attendances ON attendances.user_id = users.id AND attendances.session_id = ${sessionId}
    WHERE users.id = ANY (${userIds}) AND ${canSeeUser(hostId)}`);
}
