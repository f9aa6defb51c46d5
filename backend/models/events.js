import sql, { join } from 'sql-template-tag';

const EDITABLE_COLUMNS = sql`
  title, kind, description, game_name, game_type, start_at, end_at, start_local, end_local, timezone, timezone_label,
  address, area_name, lat, lng, entry_cap`;

function listEditableValues(event) {
  return join([
    event.title,
    event.kind,
    event.description,
    event.gameName,
    event.gameType,
    event.startAt,
    event.endAt,
    event.startLocal,
    event.endLocal,
    event.timezone,
    event.timezoneLabel,
    event.address,
    event.areaName,
    event.lat,
    event.lng,
    event.entryCap,
  ]);
}

/** A condition on the `events` row in scope. `organiser` is `{kind, id}`. */
export function isPostedBy(organiser) {
  return organiser.kind === 'store' ? sql`events.store_id = ${organiser.id}` : sql`events.group_id = ${organiser.id}`;
}

export function insertEvent(database, { event, organiser, creatorId, clientId, now }) {
  const [storeId, groupId] = organiser.kind === 'store' ? [organiser.id, null] : [null, organiser.id];
  return database.queryRow(sql`
    INSERT INTO events (
      creator_id, client_id, organiser_kind, store_id, group_id, organiser_name, created_at, ${EDITABLE_COLUMNS})
    VALUES (
      ${creatorId}, ${clientId}, ${organiser.kind}, ${storeId}, ${groupId}, ${organiser.name}, ${now},
      ${listEditableValues(event)})
    RETURNING id`);
}

export function updateEventFields(database, event) {
  return database.execute(sql`
    UPDATE events SET (${EDITABLE_COLUMNS}) = (${listEditableValues(event)}) WHERE id = ${event.id}`);
}

export function updateEventStatus(database, { eventId, status }) {
  return database.execute(sql`UPDATE events SET status = ${status} WHERE id = ${eventId}`);
}

export function updateOrganiserName(database, organiser) {
  return database.execute(sql`
    UPDATE events SET organiser_name = ${organiser.name}
    WHERE ${isPostedBy(organiser)} AND organiser_name <> ${organiser.name}`);
}

export function markEndedEventsPast(database, now) {
  return database.execute(sql`
    UPDATE events SET status = 'past'
    WHERE id IN (SELECT id FROM events WHERE status = 'upcoming' AND end_at <= ${now} FOR NO KEY UPDATE SKIP LOCKED)`);
}

/** The `{groupId, address, areaName, lat, lng}` of each group's latest event. A group without events has no row. */
export function listLatestEventPlaces(database, groupIds) {
  return database.queryRows(sql`
    SELECT latest.* FROM unnest(${groupIds}::uuid[]) AS groups (id), LATERAL (
      SELECT group_id AS "groupId", address, area_name AS "areaName", lat, lng FROM events
      WHERE group_id = groups.id AND NOT is_hidden ORDER BY start_at DESC LIMIT 1
    ) latest`);
}

export function findEventByClientId(database, { creatorId, clientId }) {
  return database.queryRow(sql`SELECT id FROM events WHERE creator_id = ${creatorId} AND client_id = ${clientId}`);
}

/** The row lock serialises every change to the event and its registrations. */
export function lockEvent(transaction, eventId) {
  return transaction.execute(sql`SELECT FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`);
}

function lockFutureEvents(transaction, { condition, now }) {
  return transaction.queryRows(sql`
    SELECT id, title, status, start_at AS "startAt" FROM events
    WHERE ${condition} AND status = 'upcoming' AND start_at > ${now} ORDER BY id FOR NO KEY UPDATE`);
}

export function lockFutureEventsOfOrganiser(transaction, { organiser, now }) {
  return lockFutureEvents(transaction, { condition: isPostedBy(organiser), now });
}

export function lockFutureEventsOfEntrant(transaction, { userId, now }) {
  const condition = sql`id IN (SELECT event_id FROM registrations WHERE user_id = ${userId})`;
  return lockFutureEvents(transaction, { condition, now });
}
