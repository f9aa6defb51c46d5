import sql from 'sql-template-tag';
import { canSeeEvent } from './eventViews.js';

export function insertPlacings(database, { eventId, standings }) {
  const rows = standings.map(({ user, rank, wins, losses, draws }) => ({ id: user.id, rank, wins, losses, draws }));
  return database.execute(sql`
    INSERT INTO placings (event_id, user_id, rank, player_count, wins, losses, draws)
    SELECT ${eventId}, id, rank, ${rows.length}, wins, losses, draws
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS standings (id uuid, rank integer, wins integer, losses integer, draws integer)`);
}

function selectPlacings({ userId, from = null, to = null, gameName = null }) {
  return sql`
    placings JOIN events ON events.id = placings.event_id
    WHERE placings.user_id = ${userId} AND ${canSeeEvent(userId)}
      AND start_at BETWEEN coalesce(${from}::timestamptz, '-infinity') AND coalesce(${to}::timestamptz, 'infinity')
      AND (${gameName}::text IS NULL OR game_key = (SELECT normalize_name(${gameName})))`;
}

/** Latest first. `before` is the `[startAt, eventId]` of the previous page's last item. */
export function listPlacings(database, { filter, before, limit }) {
  const [startAt, eventId] = before ?? ['infinity', null];
  return database.queryRows(sql`
    SELECT events.id AS "eventId", title, game_name AS "gameName", game_type AS "gameType", start_at AS "startAt",
      start_local AS "startLocal", rank, player_count AS "playerCount", wins, losses, draws
    FROM ${selectPlacings(filter)} AND (start_at, events.id) < (${startAt}, ${eventId})
    ORDER BY start_at DESC, events.id DESC LIMIT ${limit}`);
}

/** A game is shown as it was entered most recently. Competitions that name no game share one row. */
export function listCompetitionTotalsByGame(database, filter) {
  return database.queryRows(sql`
    SELECT (array_agg(game_name ORDER BY start_at DESC))[1] AS "gameName",
      (array_agg(game_type::text ORDER BY start_at DESC))[1] AS "gameType", count(*) AS "competitionCount",
      min(rank) AS "bestRank", sum(wins) AS wins, sum(losses) AS losses, sum(draws) AS draws
    FROM ${selectPlacings(filter)}
    GROUP BY game_key ORDER BY "competitionCount" DESC, "gameName"`);
}
