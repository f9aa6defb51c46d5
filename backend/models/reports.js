import sql from 'sql-template-tag';
import { HAS_CONTENT } from './messageViews.js';
import { isFriendOf, selectViewerRsvp } from './visibility.js';

// Each query selects the author, the content and the image of a target that the reporter can have seen. Blocks do not
// apply, so that blocking someone is no way to escape their report. Moderators read the content, so it holds no
// private address, phone number, email or position.
const TARGET_QUERIES = {
  user: ({ targetId }) => sql`
    SELECT id, jsonb_build_object('bio', bio), avatar_media_id FROM users WHERE id = ${targetId} AND status <> 'deleted'`,

  session: ({ targetId, reporterId }) => sql`
    SELECT host_id, jsonb_build_object(
      'gameName', game_name, 'description', description, 'startLocal', start_local, 'areaName', area_name,
      'address', CASE WHEN place_kind <> 'private' THEN address END), NULL::uuid
    FROM sessions WHERE id = ${targetId} AND NOT is_hidden AND (
      visibility = 'public' OR ${selectViewerRsvp(reporterId)} IS NOT NULL
      OR (visibility = 'friends' AND ${isFriendOf(reporterId, sql`host_id`)}))`,

  group: ({ targetId, reporterId }) => sql`
    SELECT (
      SELECT user_id FROM memberships WHERE group_id = groups.id AND role = 'organiser'
      ORDER BY user_id = ${reporterId}, joined_at, user_id LIMIT 1
    ), jsonb_build_object('name', name, 'description', description, 'gameNames', game_names, 'areaName', area_name),
    NULL::uuid
    FROM groups WHERE id = ${targetId} AND NOT is_hidden`,

  message: ({ targetId, reporterId }) => sql`
    SELECT sender_id, jsonb_build_object('text', text, 'sentAt', created_at), media_id
    FROM messages WHERE id = ${targetId} AND ${HAS_CONTENT} AND EXISTS (
      SELECT FROM conversation_members WHERE conversation_id = messages.conversation_id AND user_id = ${reporterId})`,

  store: ({ targetId }) => sql`
    SELECT owner_id, jsonb_build_object('name', name, 'address', address), NULL::uuid
    FROM stores WHERE id = ${targetId} AND NOT is_hidden`,

  event: ({ targetId }) => sql`
    SELECT creator_id, jsonb_build_object(
      'title', title, 'description', description, 'organiserName', organiser_name, 'gameName', game_name,
      'startLocal', start_local, 'address', address), NULL::uuid
    FROM events WHERE id = ${targetId} AND NOT is_hidden`,
};

/** Resolves to `{authorId, snapshot, mediaId}`. */
export function findReportTarget(database, { targetKind, ...ids }) {
  return database.queryRow(sql`
    SELECT author_id AS "authorId", media_id AS "mediaId",
      content || jsonb_build_object('authorName', users.display_name, 'authorHandle', users.handle) AS snapshot
    FROM (${TARGET_QUERIES[targetKind](ids)}) AS target (author_id, content, media_id)
    JOIN users ON users.id = target.author_id`);
}

/** A repeat of an open report resolves to the first one. */
export function upsertReport(database, { reporterId, targetKind, targetId, reason, target, now }) {
  return database.queryRow(sql`
    INSERT INTO reports (reporter_id, target_kind, target_id, author_id, reason, snapshot, snapshot_image, created_at)
    VALUES (${reporterId}, ${targetKind}, ${targetId}, ${target.authorId}, ${reason}, ${target.snapshot},
      (SELECT data FROM media WHERE id = ${target.mediaId}), ${now})
    ON CONFLICT (target_id, target_kind, reporter_id, md5(reason)) WHERE state = 'open'
      DO UPDATE SET reason = excluded.reason
    RETURNING id, reporter_id AS "reporterId", target_kind AS "targetKind", target_id AS "targetId", reason, state`);
}

export function deleteReportsClosedBefore(database, cutoff) {
  return database.execute(sql`
    DELETE FROM reports WHERE id IN (SELECT id FROM reports WHERE closed_at <= ${cutoff} FOR UPDATE SKIP LOCKED)`);
}
