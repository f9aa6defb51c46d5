import sql from 'sql-template-tag';
import { canSeeGroup, selectViewerRole } from './groups.js';
import { IS_COMPETITION_RUNNING } from './competitionProgress.js';
import { ENTRY_COUNT, IS_ENTRY } from './registrations.js';
import { canSeeStore } from './stores.js';
import { selectUserPreview } from './userPreview.js';

const ENTRANTS = sql`SELECT user_id, sequence AS position FROM registrations WHERE event_id = events.id AND ${IS_ENTRY}`;

/** A condition on the `events` row in scope. An event is hidden with its organiser, except from its entrants. */
export function canSeeEvent(viewerId) {
  return sql`(NOT events.is_hidden AND (
    (
      (SELECT status <> 'suspended' FROM users WHERE users.id = events.creator_id)
      AND (SELECT ${canSeeStore(viewerId)} FROM stores WHERE stores.id = events.store_id) IS NOT false
      AND (SELECT ${canSeeGroup(viewerId)} FROM groups WHERE groups.id = events.group_id) IS NOT false
    )
    OR EXISTS (SELECT FROM registrations WHERE event_id = events.id AND user_id = ${viewerId} AND ${IS_ENTRY})
  ))`;
}

/** A condition on the `events` row in scope: the viewer owns its store or organises its group. */
function isEventOrganiser(viewerId) {
  return sql`(
    EXISTS (SELECT FROM stores WHERE stores.id = events.store_id AND stores.owner_id = ${viewerId})
    OR ${selectViewerRole(viewerId, sql`events.group_id`)} IS NOT DISTINCT FROM 'organiser')`;
}

/** What an event's card shows, for the `events` row in scope. */
export function selectEventCard(viewerId) {
  return sql`
    'event' AS kind, events.id, events.kind AS "eventKind", events.title, events.organiser_kind AS "organiserKind",
    coalesce(events.store_id, events.group_id) AS "organiserId", events.organiser_name AS "organiserName",
    events.game_name AS "gameName", events.game_type AS "gameType", events.start_at AS "startAt",
    events.end_at AS "endAt", events.start_local AS "startLocal", events.end_local AS "endLocal", events.timezone,
    events.timezone_label AS "timezoneLabel", events.address, events.area_name AS "areaName", events.lat, events.lng,
    events.status, events.entry_cap AS "entryCap", ${ENTRY_COUNT} AS "registrationCount",
    ${IS_COMPETITION_RUNNING} AS "isCompetitionRunning", ${isEventOrganiser(viewerId)} AS "isOrganiser",
    (SELECT state FROM registrations WHERE event_id = events.id AND user_id = ${viewerId}) AS "viewerRegistration",
    ${selectUserPreview({ viewerId, candidates: ENTRANTS })} AS "entrantPreview"`;
}

/** `isVisible` is reported instead of filtered on, because giving up an entry can end the viewer's access. */
export function findEventView(database, { eventId, viewerId }) {
  const waitlist = sql`registrations WHERE event_id = events.id AND state = 'waitlisted'`;
  return database.queryRow(sql`
    SELECT ${selectEventCard(viewerId)}, ${canSeeEvent(viewerId)} AS "isVisible", events.description,
      (SELECT count(*) FROM ${waitlist}) AS "waitlistCount",
      (
        SELECT nullif(count(*), 0) FROM ${waitlist} AND sequence <= (SELECT sequence FROM ${waitlist} AND user_id = ${viewerId})
      ) AS "waitlistPosition"
    FROM events WHERE events.id = ${eventId}`);
}
