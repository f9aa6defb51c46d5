import sql from 'sql-template-tag';
import { ATTENDEE_ORDER, selectSessionCard } from './sessionViews.js';
import { USER_SUMMARY } from './users.js';
import { canSeeSession, canSeeUser } from './visibility.js';

/** A condition on the `attendances` row in scope. Confirming withdraws one's own dispute. */
const IS_OPEN_DISPUTE = sql`(attendances.disputed_at IS NOT NULL AND NOT attendances.is_confirmed)`;

// Conditions on the `sessions` row in scope.
const IS_DISPUTED = sql`EXISTS (SELECT FROM attendances WHERE session_id = sessions.id AND ${IS_OPEN_DISPUTE})`;
const IS_AWAITING_FINAL = sql`(sessions.results_deadline_at IS NOT NULL AND sessions.status <> 'final')`;
const IS_FULLY_CONFIRMED = sql`NOT EXISTS (
  SELECT FROM attendances JOIN users ON users.id = attendances.user_id
  WHERE session_id = sessions.id AND rsvp = 'going' AND NOT is_confirmed AND users.status <> 'deleted')`;

/** `viewerAttendance` is null unless the viewer was going. */
export function findResultsState(database, { sessionId, viewerId }) {
  return database.queryRow(sql`
    SELECT results_revision AS revision, results_deadline_at AS "deadlineAt", ${IS_DISPUTED} AS "isDisputed",
      (SELECT json_build_object('isConfirmed', is_confirmed, 'hasDisputed', disputed_at IS NOT NULL)
        FROM attendances WHERE session_id = sessions.id AND user_id = ${viewerId} AND rsvp = 'going'
      ) AS "viewerAttendance"
    FROM sessions WHERE id = ${sessionId}`);
}

/** Everyone who was going, including blocked, suspended and deleted users. */
export function listAttendeeResults(database, sessionId) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, rsvp, attended, result, is_confirmed AS confirmed,
      (results_revision > 0 AND sessions.status <> 'final' AND NOT is_confirmed AND users.status <> 'deleted')
        AS "isOutstanding"
    FROM attendances
    JOIN sessions ON sessions.id = attendances.session_id
    JOIN users ON users.id = attendances.user_id
    WHERE session_id = ${sessionId} AND rsvp = 'going'
    ORDER BY ${ATTENDEE_ORDER}`);
}

/** A reason is its author's content, so it is null when the viewer cannot see the author. */
export function listOpenDisputes(database, { sessionId, viewerId }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, CASE WHEN ${canSeeUser(viewerId)} THEN dispute_reason END AS reason,
      disputed_at AS "createdAt"
    FROM attendances JOIN users ON users.id = attendances.user_id
    WHERE session_id = ${sessionId} AND ${IS_OPEN_DISPUTE}
    ORDER BY disputed_at`);
}

export async function insertResultsRevision(transaction, { sessionId, hostId, results, now, deadlineAt }) {
  await transaction.execute(sql`
    UPDATE attendances SET attended = entries.attended, result = entries.result, is_confirmed = (user_id = ${hostId}),
      disputed_at = NULL, dispute_reason = NULL
    FROM json_to_recordset(${JSON.stringify(results)}) AS entries ("userId" uuid, attended boolean, result text)
    WHERE session_id = ${sessionId} AND user_id = entries."userId"`);
  await transaction.execute(sql`
    UPDATE sessions
    SET results_revision = results_revision + 1, results_saved_at = ${now}, results_deadline_at = ${deadlineAt}
    WHERE id = ${sessionId}`);
}

export function insertConfirmation(transaction, { sessionId, userId }) {
  return transaction.execute(sql`
    UPDATE attendances SET is_confirmed = true WHERE session_id = ${sessionId} AND user_id = ${userId}`);
}

export async function insertDispute(transaction, { sessionId, userId, reason, now, deadlineAt }) {
  await transaction.execute(sql`
    UPDATE attendances SET is_confirmed = false, disputed_at = ${now}, dispute_reason = ${reason}
    WHERE session_id = ${sessionId} AND user_id = ${userId}`);
  await transaction.execute(sql`UPDATE sessions SET results_deadline_at = ${deadlineAt} WHERE id = ${sessionId}`);
}

/** Resolves to the session when this call made it final. Requires the session's row lock. */
export function markFinalIfDue(transaction, { sessionId, now }) {
  return transaction.queryRow(sql`
    UPDATE sessions SET status = 'final'
    WHERE id = ${sessionId} AND ${IS_AWAITING_FINAL} AND (results_deadline_at <= ${now} OR ${IS_FULLY_CONFIRMED})
    RETURNING id, game_name AS "gameName"`);
}

/** Copies a final session into the history of those who were going. */
export function insertPlays(transaction, sessionId) {
  const otherPlayers = sql`
    FROM attendances other WHERE other.session_id = sessions.id AND other.attended AND other.user_id <> own.user_id
    ORDER BY other.user_id`;
  return transaction.execute(sql`
    WITH own AS (UPDATE attendances SET is_final = true WHERE session_id = ${sessionId} RETURNING *)
    INSERT INTO plays (
      user_id, start_at, session_id, month, game_key, game_name, game_type, attended, result, opponent_ids,
      opponent_results)
    SELECT own.user_id, start_at, sessions.id, left(start_local, 7), game_key, game_name, game_type, own.attended,
      own.result, ARRAY(SELECT other.user_id ${otherPlayers}), ARRAY(SELECT other.result ${otherPlayers})
    FROM own JOIN sessions ON sessions.id = own.session_id WHERE own.rsvp = 'going'`);
}

/** A session is fully confirmed but not final when its last outstanding attendee deleted their account. */
export function lockSessionsDueForFinal(transaction, { now, limit }) {
  return transaction.queryRows(sql`
    SELECT id FROM sessions WHERE ${IS_AWAITING_FINAL} AND (results_deadline_at <= ${now} OR ${IS_FULLY_CONFIRMED})
    ORDER BY results_deadline_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`);
}

export function markEndedSessions(transaction, { now, limit }) {
  return transaction.queryRows(sql`
    WITH ended AS MATERIALIZED (
      SELECT id FROM sessions WHERE status = 'scheduled' AND end_at <= ${now}
      ORDER BY end_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED
    )
    UPDATE sessions SET status = 'awaitingResults' FROM ended WHERE sessions.id = ended.id
    RETURNING sessions.id, host_id AS "hostId", game_name AS "gameName", results_saved_at AS "resultsSavedAt"`);
}

/** The sessions that wait for the viewer, nearest deadline first. Unsaved ones must have ended after `endedAfter`. */
export function listPendingResults(database, { viewerId, now, endedAfter, limit }) {
  return database.queryRows(sql`
    SELECT ${selectSessionCard(viewerId)}, CASE WHEN host_id = ${viewerId} THEN 'record' ELSE 'confirm' END AS action,
      results_revision AS "resultsRevision", results_deadline_at AS "resultsDeadlineAt", ${IS_DISPUTED} AS "isDisputed"
    FROM (
      SELECT sessions.* FROM attendances own JOIN sessions ON sessions.id = own.session_id
      WHERE own.user_id = ${viewerId} AND NOT own.is_final AND own.rsvp = 'going' AND status IN ('scheduled', 'awaitingResults')
        AND ${canSeeSession(viewerId)}
        AND CASE
          WHEN results_revision = 0 THEN host_id = ${viewerId} AND start_at <= ${now} AND end_at > ${endedAfter}
          WHEN results_deadline_at <= ${now} THEN false
          WHEN host_id = ${viewerId} THEN ${IS_DISPUTED}
          ELSE NOT own.is_confirmed AND own.disputed_at IS NULL
        END
      ORDER BY results_deadline_at, start_at DESC LIMIT ${limit}
    ) sessions ORDER BY results_deadline_at, start_at DESC`);
}
