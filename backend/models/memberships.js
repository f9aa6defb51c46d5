import sql from 'sql-template-tag';
import { matchesText } from './textSearch.js';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

const MEMBER_RANK = sql`CASE WHEN state = 'requested' THEN 0 WHEN role = 'organiser' THEN 1 ELSE 2 END`;

export function findMembership(database, { groupId, userId }) {
  return database.queryRow(sql`
    SELECT role, state, was_removed AS "wasRemoved" FROM memberships WHERE group_id = ${groupId} AND user_id = ${userId}`);
}

export function upsertMembership(database, { groupId, userId, role = 'member', state, now }) {
  return database.execute(sql`
    INSERT INTO memberships (group_id, user_id, role, state, was_removed, joined_at)
    VALUES (${groupId}, ${userId}, ${role}, ${state}, ${state === 'removed'}, ${now})
    ON CONFLICT (group_id, user_id) DO UPDATE
    SET role = excluded.role, state = excluded.state, joined_at = excluded.joined_at,
      was_removed = excluded.was_removed OR (memberships.was_removed AND excluded.state = 'requested')`);
}

/** Approves the requests that `viewerId` can see, and resolves to the new members' ids. */
export async function activateRequestedMemberships(database, { groupId, viewerId, now }) {
  const rows = await database.queryRows(sql`
    UPDATE memberships SET state = 'active', was_removed = false, joined_at = ${now} FROM users
    WHERE users.id = user_id AND group_id = ${groupId} AND state = 'requested' AND ${canSeeUser(viewerId)}
    RETURNING user_id AS "userId"`);
  return rows.map((row) => row.userId);
}

export function setOrganiserRole(database, { groupId, userId }) {
  return database.execute(sql`
    UPDATE memberships SET role = 'organiser' WHERE group_id = ${groupId} AND user_id = ${userId}`);
}

export function deleteMembership(database, { groupId, userId }) {
  return database.execute(sql`DELETE FROM memberships WHERE group_id = ${groupId} AND user_id = ${userId}`);
}

export async function listActiveMemberIds(database, { groupId, roles = ['member', 'organiser'] }) {
  const rows = await database.queryRows(sql`
    SELECT user_id AS "userId" FROM memberships
    WHERE group_id = ${groupId} AND state = 'active' AND role = ANY (${roles})`);
  return rows.map((row) => row.userId);
}

/** An organiser if the group has one, otherwise the longest-standing member, preferring those not suspended. */
export function findSeniorMember(database, groupId) {
  return database.queryRow(sql`
    SELECT user_id AS "userId", role FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE group_id = ${groupId} AND state = 'active'
    ORDER BY role <> 'organiser', users.status <> 'active', joined_at, user_id LIMIT 1`);
}

/** Requests, then organisers, then members. `after` is the `[rank, joinedAt, user id]` of the previous page's last row. */
export function listMembers(database, { groupId, viewerId, states, roles, q, after, limit }) {
  return database.queryRows(sql`
    SELECT ${USER_SUMMARY} AS user, role, state, joined_at AS "joinedAt", ${MEMBER_RANK} AS rank
    FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE group_id = ${groupId} AND state = ANY (${states}) AND role = ANY (${roles}) AND ${canSeeUser(viewerId)}
      AND ${q ? matchesText(sql`users.search_text`, q) : sql`true`}
      AND ${after ? sql`(${MEMBER_RANK}, joined_at, user_id) > (${after[0]}, ${after[1]}, ${after[2]})` : sql`true`}
    ORDER BY rank, joined_at, user_id LIMIT ${limit}`);
}
