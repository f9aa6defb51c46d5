import { findResultsState, listAttendeeResults, listOpenDisputes } from '../../models/results.js';
import { getConfirmRefusal, getDisputeRefusal, getSaveRefusal } from './refusals.js';

const UNSAVED_STATE = { revision: 0, deadlineAt: null, isDisputed: false, viewerAttendance: null };
const EMPTY_RESULT = { attended: null, result: null, confirmed: false, isOutstanding: false };

/**
 * The result fields of a session's detail.
 *
 * @param session The row of `findSessionView`.
 * @param attendees The attendees that the viewer may see. Results replace them with everyone who was going.
 */
export async function getResultsDetail({ clock }, database, { session, viewerId, attendees }) {
  const sessionId = session.id;
  const isSaved = session.resultsSavedAt !== null;
  const state = isSaved ? await findResultsState(database, { sessionId, viewerId }) : UNSAVED_STATE;
  const facts = { session, state, now: clock.getNow() };
  const canRecordResults = session.hostUserId === viewerId && !getSaveRefusal(facts);

  return {
    attendees:
      isSaved || canRecordResults
        ? await listAttendeeResults(database, sessionId)
        : attendees.map((attendee) => ({ ...attendee, ...EMPTY_RESULT })),
    resultsRevision: state.revision,
    resultsDeadlineAt: session.status === 'final' ? null : state.deadlineAt,
    isDisputed: state.isDisputed,
    disputes:
      state.isDisputed && state.viewerAttendance ? await listOpenDisputes(database, { sessionId, viewerId }) : [],
    canRecordResults,
    canConfirmResults: !getConfirmRefusal(facts) && !state.viewerAttendance.isConfirmed,
    canDisputeResults: !getDisputeRefusal(facts),
  };
}
