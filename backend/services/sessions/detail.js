import { requireAvailable } from '../../errors.js';
import { listAttendees } from '../../models/attendances.js';
import { listSeriesCards } from '../../models/series.js';
import { findSessionView } from '../../models/sessionViews.js';
import { findStatsSummary } from '../../models/stats.js';
import { getResultsDetail } from '../results/detail.js';
import { isSessionEditable, isSessionFull, isSessionOpen } from './guards.js';

const JOINABLE_RSVPS = [null, 'invited', 'left'];
const LEAVABLE_RSVPS = ['going', 'invited', 'requested', 'waitlisted'];

function getPermissions(session, { viewerId, now }) {
  const isHost = session.hostUserId === viewerId;
  const isOpen = isSessionOpen(session, now);
  const isRequestObsolete = session.viewerRsvp === 'requested' && !session.requiresApproval;
  const canJoin = isOpen && (JOINABLE_RSVPS.includes(session.viewerRsvp) || isRequestObsolete);
  return {
    isHost,
    canJoin,
    canJoinWaitlist: canJoin && isSessionFull(session),
    canLeave: isOpen && !isHost && LEAVABLE_RSVPS.includes(session.viewerRsvp),
    canEdit: isHost && isSessionEditable(session),
    canManageAttendees: isHost && isOpen,
    canInviteGroup: isHost && isOpen && session.viewerGroupRole === 'organiser',
    canViewGames: session.viewerRsvp === 'going',
  };
}

async function listOtherDates(database, { session, viewerId, now }) {
  const cards = session.seriesId ? await listSeriesCards(database, { seriesId: session.seriesId, viewerId }) : [];
  return cards.filter((card) => card.id !== session.id && card.endAt > now);
}

async function buildSessionDetail(context, database, { session, viewerId }) {
  const now = context.clock.getNow();
  const attendees = await listAttendees(database, { sessionId: session.id, viewerId });
  return {
    ...session,
    ...getPermissions(session, { viewerId, now }),
    otherDates: await listOtherDates(database, { session, viewerId, now }),
    hostStats: await findStatsSummary(database, session.hostUserId),
    conversationId: session.viewerRsvp === 'going' ? session.id : null,
    shareUrl: `${context.config.publicUrl}/links/sessions/${session.id}`,
    ...(await getResultsDetail(context, database, { session, viewerId, attendees })),
  };
}

/** The response to a change. The caller has already checked that `viewerId` may see the session. */
export async function getSessionDetail(context, transaction, { sessionId, viewerId }) {
  const session = await findSessionView(transaction, { sessionId, viewerId });
  return buildSessionDetail(context, transaction, { session, viewerId });
}

export async function getSession(context, { sessionId, viewerId }) {
  const session = await findSessionView(context.database, { sessionId, viewerId });
  requireAvailable(session?.isVisible);
  return buildSessionDetail(context, context.database, { session, viewerId });
}

export async function listSeriesSessions({ database }, { seriesId, viewerId }) {
  const items = await listSeriesCards(database, { seriesId, viewerId });
  requireAvailable(items.length > 0);
  return { items, nextCursor: null };
}
