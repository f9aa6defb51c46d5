import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeSessionPlace, canSeeUser } from './visibility.js';

/** One query per list of the export. Each selects only what the user wrote or may see. */
function buildListQueries(userId) {
  return {
    collection: sql`
      SELECT name, game_type AS "gameType", note, min_players AS "minPlayers", max_players AS "maxPlayers",
        added_at AS "addedAt"
      FROM collection_items WHERE user_id = ${userId} ORDER BY name_key`,
    sessions: sql`
      SELECT sessions.id, game_name AS "gameName", game_type AS "gameType", start_at AS "startAt", end_at AS "endAt",
        timezone, area_name AS "areaName", status, host_id = ${userId} AS "isHost", rsvp, attended, result,
        dispute_reason AS "disputeReason", CASE WHEN host_id = ${userId} THEN description END AS description,
        CASE WHEN ${canSeeSessionPlace(userId)} THEN json_build_object('address', address, 'lat', lat, 'lng', lng) END
          AS place
      FROM attendances own JOIN sessions ON sessions.id = own.session_id
      WHERE own.user_id = ${userId} AND (host_id = ${userId} OR (rsvp NOT IN ('left', 'removed') AND NOT is_hidden))
      ORDER BY start_at`,
    messages: sql`
      SELECT id, conversation_id AS "conversationId", text, '/media/' || media_id AS "imageUrl",
        created_at AS "createdAt", edited_at AS "editedAt"
      FROM messages WHERE sender_id = ${userId} AND (text IS NOT NULL OR media_id IS NOT NULL)
      ORDER BY created_at, sequence`,
    images: sql`
      SELECT '/media/' || id AS url, content_type AS "contentType", created_at AS "createdAt"
      FROM media WHERE owner_id = ${userId} ORDER BY created_at`,
    friendships: sql`
      SELECT ${USER_SUMMARY} AS user, state, requester_id = ${userId} AS "isRequester"
      FROM friendships
      JOIN users ON users.id = CASE requester_id WHEN ${userId} THEN addressee_id ELSE requester_id END
      WHERE (requester_id = ${userId} OR addressee_id = ${userId}) AND state <> 'declined' AND ${canSeeUser(userId)}`,
    blocks: sql`
      SELECT ${USER_SUMMARY} AS user, blocks.created_at AS "createdAt"
      FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = ${userId}`,
    memberships: sql`
      SELECT groups.id AS "groupId", name, role, state, joined_at AS "joinedAt",
        CASE WHEN role = 'organiser' THEN description END AS description
      FROM memberships JOIN groups ON groups.id = group_id WHERE user_id = ${userId}`,
    stores: sql`
      SELECT id, name, address, lat, lng, hours, game_types AS "gameTypes", private_phone AS "privatePhone"
      FROM stores WHERE owner_id = ${userId}`,
    followedStores: sql`
      SELECT stores.id, name FROM store_follows JOIN stores ON stores.id = store_id WHERE user_id = ${userId}`,
    events: sql`
      SELECT id, title, kind, description, start_at AS "startAt", end_at AS "endAt", address, status
      FROM events WHERE creator_id = ${userId} ORDER BY start_at`,
    registrations: sql`
      SELECT event_id AS "eventId", title, state, registered_at AS "registeredAt"
      FROM registrations JOIN events ON events.id = event_id WHERE user_id = ${userId} ORDER BY registered_at`,
    placings: sql`
      SELECT event_id AS "eventId", rank, player_count AS "playerCount", wins, losses, draws
      FROM placings WHERE user_id = ${userId}`,
    matches: sql`
      SELECT event_id AS "eventId", round_number AS "roundNumber", player_a_id AS "playerAId",
        player_b_id AS "playerBId", wins_a AS "winsA", wins_b AS "winsB", draws
      FROM registrations JOIN matches USING (event_id)
      WHERE user_id = ${userId} AND user_id IN (player_a_id, player_b_id) ORDER BY registered_at, round_number`,
    notifications: sql`
      SELECT kind, target_kind AS "targetKind", target_id AS "targetId", subject, detail, is_read AS read,
        created_at AS "createdAt"
      FROM notifications WHERE user_id = ${userId} ORDER BY created_at`,
    reports: sql`
      SELECT target_kind AS "targetKind", target_id AS "targetId", reason, state, created_at AS "createdAt"
      FROM reports WHERE reporter_id = ${userId} ORDER BY created_at`,
  };
}

/** Runs one query at a time, so that an export holds at most one pool connection. */
export async function findExportLists(database, userId) {
  const lists = {};
  for (const [name, query] of Object.entries(buildListQueries(userId))) {
    lists[name] = await database.queryRows(query);
  }
  return lists;
}

export function findAccount(database, accountId) {
  return database.queryRow(sql`SELECT id, email, created_at AS "createdAt" FROM accounts WHERE id = ${accountId}`);
}
