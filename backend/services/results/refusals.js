import { ConflictError, ForbiddenError } from '../../errors.js';

// Each function returns the refusal of an action, or null when it is allowed. The actions throw it, and the session
// detail derives its `can…` fields from it. `state` is the row of `findResultsState`.

function getFinalRefusal({ session, state, now }) {
  // The deadline binds from the moment it passes, not from the next run of the job.
  const isFinal = session.status === 'final' || (state.deadlineAt !== null && state.deadlineAt <= now);
  return isFinal ? new ConflictError('results_final', 'These results are final') : null;
}

/** Assumes that the viewer is the host. */
export function getSaveRefusal({ session, state, now }) {
  if (session.status === 'cancelled') {
    return new ConflictError('session_cancelled', 'This session was cancelled');
  }
  if (session.startAt > now) {
    return new ConflictError('session_not_started', 'You can record results once the session has started');
  }
  const finalRefusal = getFinalRefusal({ session, state, now });
  if (finalRefusal) {
    return finalRefusal;
  }
  if (state.revision > 0 && !state.isDisputed) {
    return new ConflictError('results_saved', 'Saved results can only be changed after a dispute');
  }
  return null;
}

export function getConfirmRefusal({ session, state, now }) {
  if (!state.viewerAttendance) {
    return new ForbiddenError('attendees_only', 'Only the players of this session can do that');
  }
  if (state.revision === 0) {
    return new ConflictError('results_not_saved', 'The host hasn’t recorded results yet');
  }
  return getFinalRefusal({ session, state, now });
}

export function getDisputeRefusal({ session, state, now }) {
  const confirmRefusal = getConfirmRefusal({ session, state, now });
  if (confirmRefusal) {
    return confirmRefusal;
  }
  if (state.viewerAttendance.hasDisputed) {
    return new ConflictError('already_disputed', 'You’ve already disputed these results');
  }
  return null;
}
