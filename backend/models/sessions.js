import sql, { join } from 'sql-template-tag';
import { canSeeSession } from './visibility.js';

/** The stored session with its true place, for rules only. Responses come from sessionViews.js. */
const SESSION_COLUMNS = sql`
  id, host_id AS "hostId", game_name AS "gameName", game_type AS "gameType", description,
  experience_level AS "experienceLevel", start_at AS "startAt", end_at AS "endAt", start_local AS "startLocal",
  end_local AS "endLocal", place_kind AS "placeKind", address, lat, lng, visibility, max_seats AS "maxSeats",
  requires_approval AS "requiresApproval", status, results_saved_at AS "resultsSavedAt"`;

const EDITABLE_COLUMNS = sql`
  game_name, game_type, description, experience_level, start_at, end_at, start_local, end_local, timezone,
  timezone_label, place_kind, address, lat, lng, pin_lat, pin_lng, area_name, visibility, max_seats,
  requires_approval, status`;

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
  ]);
}

export function insertSession(database, { session, hostId, clientId, now }) {
  return database.queryRow(sql`
    INSERT INTO sessions (host_id, client_id, created_at, ${EDITABLE_COLUMNS})
    VALUES (${hostId}, ${clientId}, ${now}, ${listEditableValues(session)}) RETURNING id`);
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

/** The row lock serialises every change to the session and its attendances. */
export function lockSessionIfVisible(transaction, { sessionId, viewerId }) {
  return transaction.queryRow(sql`
    SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ${sessionId} AND ${canSeeSession(viewerId)}
    FOR NO KEY UPDATE`);
}
