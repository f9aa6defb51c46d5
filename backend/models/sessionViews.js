import sql from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeSession, canSeeSessionPlace, canSeeUser, selectViewerRsvp } from './visibility.js';

const ATTENDEE_PREVIEW_COUNT = sql`3`;

/** The host first, then in order of joining. */
export const ATTENDEE_ORDER = sql`attendances.user_id <> sessions.host_id, attendances.rsvp_at, attendances.user_id`;

/** What a session's card shows, for the `sessions` row in scope. */
export function selectSessionCard(viewerId) {
  const canSeePlace = canSeeSessionPlace(viewerId);
  return sql`
    'session' AS kind, sessions.id, sessions.host_id AS "hostUserId", sessions.game_name AS "gameName",
    sessions.game_type AS "gameType", sessions.start_at AS "startAt", sessions.end_at AS "endAt",
    sessions.start_local AS "startLocal", sessions.end_local AS "endLocal", sessions.timezone,
    sessions.timezone_label AS "timezoneLabel", sessions.place_kind AS "placeKind", sessions.area_name AS "areaName",
    CASE WHEN ${canSeePlace} THEN sessions.address END AS address,
    CASE WHEN ${canSeePlace} THEN sessions.lat ELSE sessions.pin_lat END AS lat,
    CASE WHEN ${canSeePlace} THEN sessions.lng ELSE sessions.pin_lng END AS lng,
    NOT ${canSeePlace} AS "isApproximate",
    sessions.visibility, sessions.status, sessions.max_seats AS "maxSeats",
    ${selectViewerRsvp(viewerId)} AS "viewerRsvp",
    (SELECT count(*) FROM attendances WHERE session_id = sessions.id AND rsvp = 'going') AS "goingCount",
    to_json(ARRAY(
      SELECT ${USER_SUMMARY} FROM attendances JOIN users ON users.id = attendances.user_id
      WHERE attendances.session_id = sessions.id AND attendances.rsvp = 'going' AND ${canSeeUser(viewerId)}
      ORDER BY ${ATTENDEE_ORDER} LIMIT ${ATTENDEE_PREVIEW_COUNT}
    )) AS "attendeePreview"`;
}

/** `isVisible` is reported instead of filtered on, because leaving a private session still returns it once. */
export function findSessionView(database, { sessionId, viewerId }) {
  return database.queryRow(sql`
    SELECT ${selectSessionCard(viewerId)}, ${canSeeSession(viewerId)} AS "isVisible", sessions.description,
      sessions.experience_level AS "experienceLevel", sessions.requires_approval AS "requiresApproval",
      sessions.results_saved_at AS "resultsSavedAt",
      (SELECT ${USER_SUMMARY} FROM users WHERE users.id = sessions.host_id) AS host
    FROM sessions WHERE sessions.id = ${sessionId}`);
}
