import { ConflictError, ForbiddenError, requireAvailable } from '../../errors.js';
import { isSessionVisible, lockSeriesSessions, lockSession } from '../../models/sessions.js';

export async function lockVisibleSession(transaction, { sessionId, viewerId }) {
  const session = requireAvailable(await lockSession(transaction, sessionId));
  // Only a later statement sees a block that committed while this transaction waited for the lock.
  requireAvailable(await isSessionVisible(transaction, { sessionId, viewerId }));
  return session;
}

export async function lockHostedSession(transaction, { sessionId, hostId }) {
  const session = await lockVisibleSession(transaction, { sessionId, viewerId: hostId });
  if (session.hostId !== hostId) {
    throw new ForbiddenError('host_only', 'Only the host can do that');
  }
  return session;
}

/**
 * Locks the hosted `session` and returns it with the `otherSessions` of its series that `scope` covers:
 * none for 'single', the later ones for 'following', all for 'series'. Started and cancelled dates are never covered.
 */
export async function lockHostedSessionsInScope(transaction, { sessionId, hostId, scope = 'single', now }) {
  const seriesSessions = scope === 'single' ? [] : await lockSeriesSessions(transaction, { sessionId, hostId });
  const session = await lockHostedSession(transaction, { sessionId, hostId });
  const otherSessions = seriesSessions
    .filter((other) => other.id !== sessionId && isSessionOpen(other, now))
    .filter((other) => scope === 'series' || other.occurrenceIndex > session.occurrenceIndex);
  return { session, otherSessions };
}

function assertSessionNotCancelled(session) {
  if (session.status === 'cancelled') {
    throw new ConflictError('session_cancelled', 'This session was cancelled');
  }
}

/** Whether the attendee list can still change. It freezes at the start. */
export function isSessionOpen(session, now) {
  return session.status === 'scheduled' && session.startAt > now;
}

export function assertSessionOpen(session, now) {
  assertSessionNotCancelled(session);
  if (!isSessionOpen(session, now)) {
    throw new ConflictError('session_started', 'This session has already started');
  }
}

export function isSessionEditable(session) {
  return session.status !== 'cancelled' && !session.resultsSavedAt;
}

export function assertSessionEditable(session) {
  assertSessionNotCancelled(session);
  if (!isSessionEditable(session)) {
    throw new ConflictError('results_saved', 'A session can’t be changed once its results are saved');
  }
}

/** Whether a newcomer must wait. A free seat belongs to the waitlist while anyone is on it. */
export function isSessionFull({ maxSeats, goingCount, waitlistCount }) {
  return goingCount >= maxSeats || waitlistCount > 0;
}
