import sql from 'sql-template-tag';

/** One row per active user who is going to an upcoming session or is registered for an upcoming event. */
const PARTICIPATIONS = sql`(
  SELECT 'session' AS target_kind, sessions.id AS target_id, game_name AS subject, start_at, start_local,
    user_id, rsvp_at AS joined_at
  FROM sessions JOIN attendances ON attendances.session_id = sessions.id
  WHERE status = 'scheduled' AND NOT is_hidden AND rsvp = 'going' AND NOT is_final
  UNION ALL
  SELECT 'event', events.id, title, start_at, start_local, user_id, registered_at
  FROM events JOIN registrations ON registrations.event_id = events.id
  WHERE status = 'upcoming' AND NOT is_hidden AND state IN ('registered', 'checkedIn')
) AS participations JOIN users ON users.id = participations.user_id AND users.status = 'active'`;

const REMINDER_FIELDS = sql`target_kind AS "targetKind", target_id AS "targetId", subject, lead_hours AS "leadHours",
  to_char(start_local::timestamp, 'Dy FMDD Mon "at" HH24:MI') AS detail,
  concat_ws(':', 'reminder', target_id, extract(epoch FROM start_at)::bigint, lead_hours) AS key`;

const REMIND_AT = sql`start_at - make_interval(hours => lead_hours)`;

/**
 * Records the due reminders of up to `limit` targets as sent. Resolves to one row per target, with its `userIds`.
 * Only the shortest due lead time applies, so that a late run sends one reminder instead of two.
 */
export function claimDueReminders(transaction, { leadHours, now, limit }) {
  return transaction.queryRows(sql`
    WITH due AS (
      SELECT participations.*, lead_hours FROM ${PARTICIPATIONS}
      CROSS JOIN LATERAL (
        SELECT min(hours) AS lead_hours FROM unnest(${leadHours}::integer[]) AS hours
        WHERE start_at - make_interval(hours => hours) <= ${now}) AS lead_times
      WHERE start_at > ${now} AND start_at <= ${now}::timestamptz + make_interval(hours => ${Math.max(...leadHours)})
        AND joined_at <= ${REMIND_AT}
        AND NOT EXISTS (
          SELECT FROM sent_reminders AS sent
          WHERE (sent.start_at, sent.target_id, sent.user_id, sent.lead_hours)
            = (participations.start_at, participations.target_id, participations.user_id, lead_times.lead_hours))
    ), claimed AS (
      INSERT INTO sent_reminders (start_at, target_id, user_id, lead_hours)
      SELECT start_at, target_id, user_id, lead_hours FROM due
      WHERE target_id IN (SELECT DISTINCT target_id FROM due ORDER BY target_id LIMIT ${limit})
      ORDER BY target_id, user_id
      ON CONFLICT DO NOTHING RETURNING target_id, user_id
    )
    SELECT ${REMINDER_FIELDS}, array_agg(user_id) AS "userIds"
    FROM due JOIN claimed USING (target_id, user_id)
    GROUP BY target_kind, target_id, subject, start_at, start_local, lead_hours`);
}

export function deleteSentRemindersBefore(database, cutoff) {
  return database.execute(sql`DELETE FROM sent_reminders WHERE start_at < ${cutoff}`);
}

/** Empty when the user has turned reminders off. */
export function listUpcomingReminderRows(database, { userId, leadHours, now, rowLimit }) {
  return database.queryRows(sql`
    SELECT ${REMINDER_FIELDS}, ${REMIND_AT} AS "remindAt"
    FROM ${PARTICIPATIONS} CROSS JOIN unnest(${leadHours}::integer[]) AS lead_hours
    WHERE user_id = ${userId} AND ${REMIND_AT} > ${now}
      AND (users.notification_settings -> 'reminders') IS DISTINCT FROM 'false'
    ORDER BY "remindAt", target_id LIMIT ${rowLimit}`);
}
