import { idSchema, instantSchema } from '@tablemoot/schemas/common';
import { z } from 'zod';
import { requireAvailable } from '../../errors.js';
import { findVisibleGroup } from '../../models/groups.js';
import { listMembers } from '../../models/memberships.js';
import { listOrganiserListings } from '../../models/organiserListings.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';
import { isLastOrganiser } from './guards.js';

const MEMBER_PREVIEW_COUNT = 12;

const cursorSchema = z.tuple([z.int32(), instantSchema, idSchema]);

function getPermissions(group) {
  const isOrganiser = group.viewerRole === 'organiser';
  const isMember = group.viewerState === 'active';
  return {
    canJoin: group.viewerState === null || (!isMember && !group.requiresApproval),
    canLeave: group.viewerState !== null && !isLastOrganiser(group),
    canEdit: isOrganiser,
    canManageMembers: isOrganiser,
    canPostEvents: isOrganiser,
    canHostSessions: isMember,
    canSeeMembers: isMember || group.joinPolicy === 'open',
  };
}

async function getMemberPage(database, { group, viewerId, state, q, cursor, limit }) {
  const { canManageMembers, canSeeMembers } = getPermissions(group);
  const visibleStates = canManageMembers ? ['requested', 'active'] : ['active'];
  const rows = await listMembers(database, {
    groupId: group.id,
    viewerId,
    states: visibleStates.filter((visibleState) => !state || visibleState === state),
    roles: canSeeMembers ? ['organiser', 'member'] : ['organiser'],
    q: q?.replace(/^@\s*/, ''),
    after: decodeCursor(cursor, cursorSchema),
    limit: limit + 1,
  });
  const page = buildPage(rows, { limit, getCursorValues: (row) => [row.rank, row.joinedAt, row.user.id] });
  return { ...page, items: page.items.map(({ rank, ...member }) => member) };
}

export async function buildGroupDetail({ config, clock }, database, { group, viewerId }) {
  const memberPage = await getMemberPage(database, { group, viewerId, state: 'active', limit: MEMBER_PREVIEW_COUNT });
  const organiser = { kind: 'group', id: group.id };
  return {
    ...group,
    ...getPermissions(group),
    kind: group.groupKind,
    chatId: group.viewerState === 'active' ? group.id : null,
    members: memberPage.items,
    ...(await listOrganiserListings(database, { organiser, viewerId, now: clock.getNow() })),
    shareUrl: `${config.publicUrl}/links/groups/${group.id}`,
  };
}

export async function getGroupDetail(context, database, { groupId, viewerId }) {
  const group = requireAvailable(await findVisibleGroup(database, { groupId, viewerId }));
  return buildGroupDetail(context, database, { group, viewerId });
}

export function getGroup(context, { groupId, viewerId }) {
  return getGroupDetail(context, context.database, { groupId, viewerId });
}

export async function getMembers({ database }, { groupId, viewerId, ...query }) {
  const group = requireAvailable(await findVisibleGroup(database, { groupId, viewerId }));
  return getMemberPage(database, { ...query, group, viewerId });
}
