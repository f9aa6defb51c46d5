import sql from 'sql-template-tag';
import { isBlockedWith } from './visibility.js';

/** Skips the actor, deleted users and users blocked with the actor. */
export function upsertNotifications(database, notification) {
  const { userIds, key, kind, targetKind, targetId, actorId = null, subject = null, detail = null, now } = notification;
  return database.queryRows(sql`
    INSERT INTO notifications (user_id, key, kind, target_kind, target_id, actor_id, subject, detail, created_at)
    SELECT users.id, ${key}, ${kind}, ${targetKind}, ${targetId}, ${actorId}, ${subject}, ${detail}, ${now}
    FROM users
    WHERE users.id = ANY (${userIds}) AND users.status <> 'deleted' AND users.id IS DISTINCT FROM ${actorId}
      AND NOT ${isBlockedWith(actorId, sql`users.id`)}
    ORDER BY users.id
    ON CONFLICT (user_id, key) DO UPDATE
    SET actor_id = excluded.actor_id, subject = excluded.subject, detail = excluded.detail, is_read = false,
      created_at = excluded.created_at
    RETURNING id`);
}
