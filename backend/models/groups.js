import sql, { join } from 'sql-template-tag';
import { canSeeUser } from './visibility.js';

/** The viewer's role in the group `groupId`, or NULL unless they are an active member. */
export function selectViewerRole(viewerId, groupId) {
  return sql`(SELECT role FROM memberships WHERE group_id = ${groupId} AND user_id = ${viewerId} AND state = 'active')`;
}

/** A condition on the `groups` row in scope. While every organiser is suspended, only members see the group. */
export function canSeeGroup(viewerId) {
  return sql`(NOT groups.is_hidden AND (
    EXISTS (
      SELECT FROM memberships JOIN users ON users.id = memberships.user_id
      WHERE memberships.group_id = groups.id AND memberships.role = 'organiser' AND users.status = 'active' OFFSET 0
    )
    OR ${selectViewerRole(viewerId, sql`groups.id`)} IS NOT NULL
  ))`;
}

/** What a group's card shows, for the `groups` row in scope. */
export function selectGroupCard(viewerId) {
  const viewerRole = selectViewerRole(viewerId, sql`groups.id`);
  return sql`
    'group' AS kind, groups.id, groups.kind AS "groupKind", groups.name, groups.area_name AS "areaName", groups.lat,
    groups.lng, groups.join_policy AS "joinPolicy", groups.game_types AS "gameTypes", groups.game_names AS "gameNames",
    (SELECT count(*) FROM memberships WHERE group_id = groups.id AND state = 'active') AS "memberCount",
    ${viewerRole} AS "viewerRole",
    (SELECT nullif(state, 'removed') FROM memberships WHERE group_id = groups.id AND user_id = ${viewerId})
      AS "viewerState",
    CASE WHEN ${viewerRole} = 'organiser' THEN (
      SELECT count(*) FROM memberships JOIN users ON users.id = memberships.user_id
      WHERE group_id = groups.id AND state = 'requested' AND ${canSeeUser(viewerId)}
    ) ELSE 0 END AS "pendingRequestCount"`;
}

export function findVisibleGroup(database, { groupId, viewerId }) {
  return database.queryRow(sql`
    SELECT ${selectGroupCard(viewerId)}, groups.description,
      groups.join_policy = 'approval'
        OR EXISTS (SELECT FROM memberships WHERE group_id = groups.id AND user_id = ${viewerId} AND was_removed)
        AS "requiresApproval",
      (SELECT count(*) FROM memberships WHERE group_id = groups.id AND role = 'organiser') AS "organiserCount"
    FROM groups WHERE id = ${groupId} AND ${canSeeGroup(viewerId)}`);
}

/** The groups that the viewer belongs to or has asked to join; those they organise come first. */
export function listOwnGroups(database, { viewerId, limit }) {
  return database.queryRows(sql`
    SELECT ${selectGroupCard(viewerId)} FROM memberships own JOIN groups ON groups.id = own.group_id
    WHERE own.user_id = ${viewerId} AND own.state <> 'removed' AND ${canSeeGroup(viewerId)}
    ORDER BY own.role <> 'organiser', own.state <> 'active', normalize_name(groups.name), groups.id LIMIT ${limit}`);
}

const EDITABLE_COLUMNS = sql`
  name, kind, description, area_name, lat, lng, join_policy, game_types, game_names, search_text`;

function listEditableValues({ name, kind, description, areaName, lat, lng, joinPolicy, gameTypes, gameNames }) {
  const searchText = sql`(
    SELECT string_agg(' ' || normalize_name(term), chr(10))
    FROM unnest(${[name, ...gameNames, ...gameTypes]}::text[]) term)`;
  return join([name, kind, description, areaName, lat, lng, joinPolicy, gameTypes, gameNames, searchText]);
}

export function insertGroup(database, { group, creatorId, clientId, now }) {
  return database.queryRow(sql`
    INSERT INTO groups (creator_id, client_id, created_at, ${EDITABLE_COLUMNS})
    VALUES (${creatorId}, ${clientId}, ${now}, ${listEditableValues(group)}) RETURNING id`);
}

export function updateGroupFields(database, group) {
  return database.execute(sql`
    UPDATE groups SET (${EDITABLE_COLUMNS}) = (${listEditableValues(group)}) WHERE id = ${group.id}`);
}

export async function deleteGroupAndConversation(transaction, groupId) {
  await transaction.execute(sql`DELETE FROM groups WHERE id = ${groupId}`);
  await transaction.execute(sql`DELETE FROM conversations WHERE id = ${groupId}`);
}

export function findGroupByClientId(database, { creatorId, clientId }) {
  return database.queryRow(sql`SELECT id FROM groups WHERE creator_id = ${creatorId} AND client_id = ${clientId}`);
}

/** The row lock serialises every change to the group and its memberships. */
export function lockGroup(transaction, groupId) {
  return transaction.execute(sql`SELECT FROM groups WHERE id = ${groupId} FOR NO KEY UPDATE`);
}

export function lockGroupsOfUser(transaction, userId) {
  return transaction.queryRows(sql`
    SELECT id, name FROM groups WHERE id IN (SELECT group_id FROM memberships WHERE user_id = ${userId})
    ORDER BY id FOR NO KEY UPDATE`);
}
