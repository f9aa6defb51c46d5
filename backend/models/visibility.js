import sql from 'sql-template-tag';

// SQL conditions that decide who sees what. Every query that returns another user's data uses them.
// `viewerId` and `userId` are values or `sql` column references.

/** A block works in both directions. */
export function isBlockedWith(viewerId, userId) {
  return sql`${userId} IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId})`;
}

export function isFriendOf(viewerId, userId) {
  return sql`${userId} IN (
    SELECT addressee_id FROM friendships WHERE requester_id = ${viewerId} AND state = 'accepted'
    UNION ALL SELECT requester_id FROM friendships WHERE addressee_id = ${viewerId} AND state = 'accepted')`;
}

/** A condition on the `users` row in scope. */
export function canSeeUser(viewerId) {
  return sql`(users.status = 'active' AND NOT ${isBlockedWith(viewerId, sql`users.id`)})`;
}

/** The viewer's `rsvp` for the `sessions` row in scope, or NULL. */
export function selectViewerRsvp(viewerId) {
  return sql`(SELECT rsvp FROM attendances WHERE session_id = sessions.id AND user_id = ${viewerId})`;
}

/** A condition on the `sessions` row in scope. The host is a going attendee. */
export function canSeeSession(viewerId) {
  return sql`(NOT sessions.is_hidden AND (
    (
      CASE sessions.visibility
        WHEN 'public' THEN true
        WHEN 'friends' THEN ${isFriendOf(viewerId, sql`sessions.host_id`)}
        ELSE ${selectViewerRsvp(viewerId)} IN ('invited', 'waitlisted')
      END
      AND (SELECT ${canSeeUser(viewerId)} FROM users WHERE users.id = sessions.host_id)
    )
    OR ${selectViewerRsvp(viewerId)} = 'going'
  ))`;
}

/** Whether the viewer may have the address and true point of the `sessions` row in scope. Account deletion erases both. */
export function canSeeSessionPlace(viewerId) {
  return sql`(sessions.place_kind <> 'private'
    OR (sessions.address IS NOT NULL AND ${selectViewerRsvp(viewerId)} IS NOT DISTINCT FROM 'going'))`;
}
