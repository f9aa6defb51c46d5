import sql from 'sql-template-tag';

/** The future sessions that the user hosts or has any RSVP for. A host has an attendance too. */
export function lockFutureSessionsOfUser(transaction, { userId, now }) {
  return transaction.queryRows(sql`
    SELECT id, host_id AS "hostId", game_name AS "gameName" FROM sessions
    WHERE id IN (SELECT session_id FROM attendances WHERE user_id = ${userId})
      AND status = 'scheduled' AND start_at > ${now}
    ORDER BY start_at, id FOR NO KEY UPDATE`);
}

export function deleteAttendance(transaction, { sessionId, userId }) {
  return transaction.execute(sql`DELETE FROM attendances WHERE session_id = ${sessionId} AND user_id = ${userId}`);
}

/** A store is often named after its account. Call this while the store exists: its events lose their `store_id`. */
export function eraseStoreName(transaction, ownerId) {
  return transaction.execute(sql`
    WITH renamed AS (
      UPDATE events SET organiser_name = 'Closed store'
      WHERE store_id = (SELECT id FROM stores WHERE owner_id = ${ownerId}) RETURNING id
    )
    DELETE FROM notifications WHERE target_id IN (SELECT id FROM renamed) AND kind = 'eventPublished'`);
}

/** 'going' attendances stay, because other players' results and stats depend on them. */
export async function eraseSessionData(transaction, userId) {
  await transaction.execute(sql`DELETE FROM attendances WHERE user_id = ${userId} AND rsvp <> 'going'`);
  await transaction.execute(sql`
    UPDATE attendances SET dispute_reason = NULL WHERE user_id = ${userId} AND dispute_reason IS NOT NULL`);
  // The pin equals the true point unless the place is private.
  await transaction.execute(sql`
    UPDATE sessions SET description = '', lat = pin_lat, lng = pin_lng,
      address = CASE WHEN place_kind <> 'private' THEN address END
    WHERE host_id = ${userId}`);
  await transaction.execute(sql`DELETE FROM private_place_pins WHERE host_id = ${userId}`);
}

/** Direct conversations keep both members, so that the other user's own messages stay readable. */
export async function eraseChatData(transaction, userId) {
  await transaction.execute(sql`UPDATE messages SET text = NULL, media_id = NULL WHERE sender_id = ${userId}`);
  const memberships = await transaction.queryRows(sql`
    DELETE FROM conversation_members USING conversations
    WHERE user_id = ${userId} AND conversations.id = conversation_id AND conversations.kind <> 'direct'
    RETURNING conversations.id`);
  await transaction.execute(sql`
    DELETE FROM conversations WHERE id = ANY (${memberships.map(({ id }) => id)}) AND title IS NOT NULL
      AND NOT EXISTS (SELECT FROM conversation_members WHERE conversation_id = conversations.id)`);
}

export async function eraseRelationships(transaction, userId) {
  await transaction.execute(sql`
    WITH deleted AS (
      DELETE FROM friendships WHERE requester_id = ${userId} OR addressee_id = ${userId} RETURNING addressee_id
    )
    DELETE FROM notifications
    WHERE user_id IN (SELECT addressee_id FROM deleted) AND actor_id = ${userId} AND kind = 'friendRequest'`);
  await transaction.execute(sql`DELETE FROM blocks WHERE blocker_id = ${userId} OR blocked_id = ${userId}`);
  await transaction.execute(sql`UPDATE reports SET reporter_id = NULL WHERE reporter_id = ${userId}`);
}

export async function eraseProfile(transaction, userId) {
  await transaction.execute(sql`DELETE FROM collection_items WHERE user_id = ${userId}`);
  await transaction.execute(sql`DELETE FROM notifications WHERE user_id = ${userId}`);
  await transaction.execute(sql`DELETE FROM sent_reminders WHERE user_id = ${userId}`);
  await transaction.execute(sql`
    UPDATE users SET status = 'deleted', display_name = 'Deleted player', handle = NULL, avatar_media_id = NULL,
      bio = '', account_type = 'player', home_lat = NULL, home_lng = NULL, home_area_name = NULL,
      location_sharing = 'off', last_lat = NULL, last_lng = NULL, exact_position_at = NULL, notification_settings = '{}'
    WHERE id = ${userId}`);
}

/** Cascades to the account's devices and images. */
export function deleteAccountRow(transaction, accountId) {
  return transaction.execute(sql`DELETE FROM accounts WHERE id = ${accountId}`);
}
