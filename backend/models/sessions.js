import sql, { join } from 'sql-template-tag';
import { canSeeSession } from './visibility.js';

/** The stored session with its true place, for rules only. Responses come from sessionViews.js. */
const SESSION_COLUMNS = sql`
  id, host_id AS "hostId", game_name AS "gameName", game_type AS "gameType", description,
  experience_level AS "experienceLevel", start_at AS "startAt", end_at AS "endAt", start_local AS "startLocal",
  end_local AS "endLocal", place_kind AS "placeKind", address, lat, lng, visibility, max_seats AS "maxSeats",
  requires_approval AS "requiresApproval", status, results_saved_at AS "resultsSavedAt",
  store_id AS "storeId", group_id AS "groupId", interval_weeks AS "intervalWeeks",
  occurrence_index AS "occurrenceIndex"`;

const EDITABLE_COLUMNS = sql`
  game_name, game_type, description, experience_level, start_at, end_at, start_local, end_local, timezone,
  timezone_label, place_kind, address, lat, lng, pin_lat, pin_lng, area_name, visibility, max_seats,
  requires_approval, status, store_id, group_id`;

function listEditableValues(session) {
  return join([
    session.gameName,
    session.gameType,
    session.description,
    session.experienceLevel,
    session.startAt,
    session.endAt,
    session.startLocal,
    session.endLocal,
    session.timezone,
    session.timezoneLabel,
    session.placeKind,
    session.address,
    session.lat,
    session.lng,
    session.pin.lat,
    session.pin.lng,
    session.areaName,
    session.visibility,
    session.maxSeats,
    session.requiresApproval,
    session.status,
    session.storeId,
    session.groupId,
  ]);
}

/** `occurrence` is `{seriesId, intervalWeeks, occurrenceIndex}`, or empty outside a series. */
export function insertSession(database, { session, hostId, clientId, occurrence, now }) {
  const { seriesId = null, intervalWeeks = null, occurrenceIndex = null } = occurrence;
  return database.queryRow(sql`
    INSERT INTO sessions (host_id, client_id, created_at, series_id, interval_weeks, occurrence_index,
      ${EDITABLE_COLUMNS})
    VALUES (${hostId}, ${clientId}, ${now}, ${seriesId}, ${intervalWeeks}, ${occurrenceIndex},
      ${listEditableValues(session)})
    RETURNING id`);
}

export function updateSessionFields(database, session) {
  return database.execute(sql`
    UPDATE sessions SET (${EDITABLE_COLUMNS}) = (${listEditableValues(session)}) WHERE id = ${session.id}`);
}

export function updateSessionStatus(database, { sessionId, status }) {
  return database.execute(sql`UPDATE sessions SET status = ${status} WHERE id = ${sessionId}`);
}

export function findSessionByClientId(database, { hostId, clientId }) {
  return database.queryRow(sql`SELECT id FROM sessions WHERE host_id = ${hostId} AND client_id = ${clientId}`);
}

export async function isSessionVisible(database, { sessionId, viewerId }) {
  const rowCount = await database.execute(sql`
    SELECT FROM sessions WHERE id = ${sessionId} AND ${canSeeSession(viewerId)}`);
  return rowCount === 1;
}

/** The row lock serialises every change to the session and its attendances. */
export function lockSession(transaction, sessionId) {
  return transaction.queryRow(sql`SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ${sessionId} FOR NO KEY UPDATE`);
}

/** Every date in the series of `sessionId`, if `hostId` hosts it. The fixed lock order prevents deadlocks. */
export function lockSeriesSessions(transaction, { sessionId, hostId }) {
  return transaction.queryRows(sql`
    SELECT ${SESSION_COLUMNS} FROM sessions
    WHERE series_id = (SELECT series_id FROM sessions WHERE id = ${sessionId} AND host_id = ${hostId}) AND NOT is_hidden
    ORDER BY occurrence_index FOR NO KEY UPDATE`);
}
