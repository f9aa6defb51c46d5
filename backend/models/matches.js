import sql from 'sql-template-tag';
import { isCurrentCompetition } from './competitionProgress.js';
import { canSeeEvent } from './eventViews.js';
import { REPLACE_NOTIFICATION, selectNotifications } from './notifications.js';
import { USER_SUMMARY } from './users.js';

/** In order of round, then table. */
export function listMatches(database, eventId) {
  return database.queryRows(sql`
    SELECT id, round_number AS "roundNumber", table_number AS "tableNumber", player_a_id AS "playerAId",
      player_b_id AS "playerBId", wins_a AS "winsA", wins_b AS "winsB", draws
    FROM matches WHERE event_id = ${eventId} ORDER BY round_number, table_number`);
}

/** Numbers the tables in the order of `pairings`. */
export function insertRound(database, { eventId, roundNumber, pairings }) {
  const playerAIds = pairings.map((pairing) => pairing.playerAId);
  const playerBIds = pairings.map((pairing) => pairing.playerBId);
  return database.execute(sql`
    INSERT INTO matches (event_id, round_number, table_number, player_a_id, player_b_id)
    SELECT ${eventId}, ${roundNumber}, table_number, player_a_id, player_b_id
    FROM unnest(${playerAIds}::uuid[], ${playerBIds}::uuid[])
      WITH ORDINALITY AS pairings (player_a_id, player_b_id, table_number)`);
}

export function deleteRound(database, { eventId, roundNumber }) {
  return database.execute(sql`DELETE FROM matches WHERE event_id = ${eventId} AND round_number = ${roundNumber}`);
}

export function updateMatchResult(database, { matchId, winsA, winsB, draws }) {
  return database.execute(sql`
    UPDATE matches SET wins_a = ${winsA}, wins_b = ${winsB}, draws = ${draws} WHERE id = ${matchId}`);
}

/**
 * Gives each player their own table and opponent in one statement, where `createNotification` would take one each.
 * A player's row replaces that of the previous round. Resolves to the written notifications.
 */
export function upsertPairingNotifications(database, { event, roundNumber, now }) {
  return database.queryRows(sql`
    WITH new_notifications AS (
      INSERT INTO notifications (user_id, key, kind, target_kind, target_id, actor_id, subject, detail, created_at)
      SELECT seats.user_id, 'roundPaired:' || event_id, 'roundPaired', 'event', event_id, seats.opponent_id,
        ${event.title},
        'Round ' || round_number || ' · ' || CASE WHEN player_b_id IS NULL THEN 'Bye' ELSE 'Table ' || table_number END,
        ${now}
      FROM matches, LATERAL (VALUES (player_a_id, player_b_id), (player_b_id, player_a_id)) seats (user_id, opponent_id)
      WHERE event_id = ${event.id} AND round_number = ${roundNumber} AND seats.user_id IS NOT NULL
      ORDER BY seats.user_id
      ${REPLACE_NOTIFICATION}
      RETURNING *
    )
    ${selectNotifications({ source: sql`new_notifications` })}`);
}

export function deletePairingNotifications(database, { eventId, userIds }) {
  return database.execute(sql`
    DELETE FROM notifications WHERE user_id = ANY (${userIds}) AND key = ${`roundPaired:${eventId}`}`);
}

/** The user's match in the latest round of each current competition. */
export function listCurrentMatches(database, { userId, now, limit }) {
  const isPlayerA = sql`player_a_id = ${userId}`;
  return database.queryRows(sql`
    SELECT events.id AS "eventId", events.title, round_number AS "roundNumber", table_number AS "tableNumber",
      (
        SELECT ${USER_SUMMARY} FROM users WHERE users.id = CASE WHEN ${isPlayerA} THEN player_b_id ELSE player_a_id END
      ) AS opponent,
      CASE WHEN ${isPlayerA} THEN wins_a ELSE wins_b END AS "gameWins",
      CASE WHEN ${isPlayerA} THEN wins_b ELSE wins_a END AS "gameLosses", draws AS "gameDraws"
    FROM registrations AS entries
      JOIN events ON events.id = entries.event_id
      JOIN matches ON matches.event_id = events.id AND ${userId} IN (player_a_id, player_b_id)
        AND round_number = (SELECT max(round_number) FROM matches WHERE event_id = events.id)
    WHERE entries.user_id = ${userId} AND entries.state = 'checkedIn'
      AND ${isCurrentCompetition(now)} AND ${canSeeEvent(userId)}
    ORDER BY events.start_at DESC LIMIT ${limit}`);
}
