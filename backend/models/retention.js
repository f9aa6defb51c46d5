import sql from 'sql-template-tag';

function deleteOldestRows(database, { table, keyColumn, timeColumn, cutoff, limit }) {
  return database.execute(sql`
    DELETE FROM ${table} WHERE ${keyColumn} = ANY (ARRAY(
      SELECT ${keyColumn} FROM ${table} WHERE ${timeColumn} < ${cutoff}
      ORDER BY ${timeColumn} LIMIT ${limit} FOR UPDATE SKIP LOCKED))`);
}

export function deleteSignInCodesExpiredBefore(database, { cutoff, limit }) {
  const source = { table: sql`sign_in_codes`, keyColumn: sql`email_hash`, timeColumn: sql`expires_at` };
  return deleteOldestRows(database, { ...source, cutoff, limit });
}

export function deleteDevicesExpiredBefore(database, { cutoff, limit }) {
  const source = { table: sql`devices`, keyColumn: sql`id`, timeColumn: sql`expires_at` };
  return deleteOldestRows(database, { ...source, cutoff, limit });
}

export function deleteNotificationsCreatedBefore(database, { cutoff, limit }) {
  const source = { table: sql`notifications`, keyColumn: sql`id`, timeColumn: sql`created_at` };
  return deleteOldestRows(database, { ...source, cutoff, limit });
}

/** Resolves to the ids of images that were neither uploaded nor checked since `cutoff`. */
export async function lockMediaCheckedBefore(transaction, { cutoff, limit }) {
  const rows = await transaction.queryRows(sql`
    SELECT id FROM media WHERE coalesce(checked_at, created_at) < ${cutoff}
    ORDER BY coalesce(checked_at, created_at) LIMIT ${limit} FOR UPDATE SKIP LOCKED`);
  return rows.map((row) => row.id);
}

/** Must test every column that references `media`. */
export function deleteUnattachedMedia(transaction, mediaIds) {
  return transaction.execute(sql`
    DELETE FROM media WHERE id = ANY (${mediaIds})
      AND NOT EXISTS (SELECT FROM users WHERE avatar_media_id = media.id)
      AND NOT EXISTS (SELECT FROM messages WHERE media_id = media.id)`);
}

export function markMediaChecked(transaction, { mediaIds, now }) {
  return transaction.execute(sql`UPDATE media SET checked_at = ${now} WHERE id = ANY (${mediaIds})`);
}
