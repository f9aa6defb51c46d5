import sql from 'sql-template-tag';
import { canSeeGroup, selectViewerRole } from './groups.js';
import { selectUserPreview } from './userPreview.js';
import { USER_SUMMARY } from './users.js';
import { canSeeSession, canSeeSessionPlace, selectViewerRsvp } from './visibility.js';

/** The host first, then in order of joining. */
export const ATTENDEE_ORDER = sql`attendances.user_id <> sessions.host_id, attendances.rsvp_sequence`;

const GOING_ATTENDEES = sql`
  SELECT user_id, (${ATTENDEE_ORDER}) AS position FROM attendances WHERE session_id = sessions.id AND rsvp = 'going'`;

function selectViewerWaitlistPosition(viewerId) {
  return sql`(
    SELECT (
      SELECT count(*) FROM attendances
      WHERE session_id = own.session_id AND rsvp = 'waitlisted' AND rsvp_sequence <= own.rsvp_sequence
    )
    FROM attendances own WHERE own.session_id = sessions.id AND own.user_id = ${viewerId} AND own.rsvp = 'waitlisted')`;
}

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
    sessions.series_id AS "seriesId", sessions.interval_weeks AS "intervalWeeks", sessions.store_id AS "storeId",
    (SELECT name FROM stores WHERE id = sessions.store_id AND NOT is_hidden) AS "storeName",
    ${selectViewerRsvp(viewerId)} AS "viewerRsvp", ${selectViewerWaitlistPosition(viewerId)} AS "viewerWaitlistPosition",
    (SELECT count(*) FROM attendances WHERE session_id = sessions.id AND rsvp = 'waitlisted') AS "waitlistCount",
    (
      SELECT CASE WHEN NOT attended THEN 'noShow' ELSE result END FROM attendances
      WHERE session_id = sessions.id AND user_id = ${viewerId}
    ) AS "viewerResult",
    (SELECT count(*) FROM attendances WHERE session_id = sessions.id AND rsvp = 'going') AS "goingCount",
    ${selectUserPreview({ viewerId, candidates: GOING_ATTENDEES })} AS "attendeePreview"`;
}

/** `isVisible` is reported instead of filtered on, because leaving a private session still returns it once. */
export function findSessionView(database, { sessionId, viewerId }) {
  return database.queryRow(sql`
    SELECT ${selectSessionCard(viewerId)}, ${canSeeSession(viewerId)} IS TRUE AS "isVisible", sessions.description,
      sessions.experience_level AS "experienceLevel", sessions.requires_approval AS "requiresApproval",
      sessions.results_saved_at AS "resultsSavedAt", groups.id AS "groupId", groups.name AS "groupName",
      ${selectViewerRole(viewerId, sql`groups.id`)} AS "viewerGroupRole",
      (SELECT ${USER_SUMMARY} FROM users WHERE users.id = sessions.host_id) AS host
    FROM sessions LEFT JOIN groups ON groups.id = sessions.group_id AND ${canSeeGroup(viewerId)}
    WHERE sessions.id = ${sessionId}`);
}
