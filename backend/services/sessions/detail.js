import { requireAvailable } from '../../errors.js';
import { listAttendees } from '../../models/attendances.js';
import { findSessionView } from '../../models/sessionViews.js';
import { isSessionEditable, isSessionOpen } from './guards.js';

const JOINABLE_RSVPS = [null, 'invited', 'left'];
const LEAVABLE_RSVPS = ['going', 'invited', 'requested', 'waitlisted'];

function getPermissions(session, { viewerId, now }) {
  const isHost = session.hostUserId === viewerId;
  const isOpen = isSessionOpen(session, now);
  return {
    isHost,
    canJoin: isOpen && JOINABLE_RSVPS.includes(session.viewerRsvp),
    canLeave: isOpen && !isHost && LEAVABLE_RSVPS.includes(session.viewerRsvp),
    canEdit: isHost && isSessionEditable(session),
    canManageAttendees: isHost && isOpen,
  };
}

async function buildSessionDetail({ config, clock }, database, { session, viewerId }) {
  return {
    ...session,
    ...getPermissions(session, { viewerId, now: clock.getNow() }),
    attendees: await listAttendees(database, { sessionId: session.id, viewerId }),
    conversationId: session.viewerRsvp === 'going' ? session.id : null,
    shareUrl: `${config.publicUrl}/links/sessions/${session.id}`,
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
