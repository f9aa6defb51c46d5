import { subHours } from 'date-fns';
import sql from 'sql-template-tag';

const UNREAD_HOUR_COUNT = 36;
const MAX_UNREAD_COUNT = 3;

/**
 * Leaves each player's newest few notifications unread, as for someone who uses the app. Run it after the other steps.
 * Reading a conversation decides the state of its `message` notification.
 */
export async function seedNotifications(scene) {
  scene.setClock(0);
  const { database, clock } = scene.context;
  await database.execute(sql`
    UPDATE notifications SET is_read = true
    FROM (
      SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC) AS row_index
      FROM notifications WHERE kind <> 'message') AS ranked
    WHERE notifications.id = ranked.id
      AND (row_index > ${MAX_UNREAD_COUNT} OR created_at < ${subHours(clock.getNow(), UNREAD_HOUR_COUNT)})`);
}
