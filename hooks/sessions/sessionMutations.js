import * as sessionsApi from '../../services/api/sessions';
import { showToast } from '../../state/toastStore';
import useClientId from '../useClientId';
import useSessionMutation from './useSessionMutation';

const JOIN_MESSAGES_BY_RSVP = {
  going: 'You’re going',
  requested: 'Request sent to the host',
  waitlisted: 'You’re on the waitlist',
};

function announceJoin({ viewerRsvp }) {
  showToast(JOIN_MESSAGES_BY_RSVP[viewerRsvp]);
}

export function useCreateSession() {
  const clientId = useClientId();
  return useSessionMutation(async ({ invitesGroup, ...fields }) => {
    const session = await sessionsApi.createSession({ ...fields, clientId });
    return invitesGroup && session.canInviteGroup
      ? sessionsApi.inviteToSession(session.id, { groupId: session.groupId, scope: 'series' })
      : session;
  });
}

export function useUpdateSession(sessionId) {
  return useSessionMutation((changes) => sessionsApi.updateSession(sessionId, changes));
}

/** `mutate` takes the scope: 'single' or 'following'. */
export function useCancelSession(sessionId) {
  return useSessionMutation((scope) => sessionsApi.cancelSession(sessionId, scope));
}

export function useJoinSession(sessionId) {
  return useSessionMutation(() => sessionsApi.joinSession(sessionId), { onSuccess: announceJoin });
}

export function useJoinWaitlist(sessionId) {
  return useSessionMutation(() => sessionsApi.joinWaitlist(sessionId), { onSuccess: announceJoin });
}

/** Also declines an invitation, and withdraws a request or a waitlist entry. */
export function useLeaveSession(sessionId, options) {
  return useSessionMutation(() => sessionsApi.leaveSession(sessionId), options);
}

/** `mutate` takes `{userIds | groupId, scope}`. */
export function useInviteToSession(sessionId, options) {
  return useSessionMutation((invitation) => sessionsApi.inviteToSession(sessionId, invitation), options);
}

export function useApproveAttendee(sessionId) {
  return useSessionMutation((userId) => sessionsApi.approveAttendee(sessionId, userId));
}

export function useRemoveAttendee(sessionId) {
  return useSessionMutation((userId) => sessionsApi.removeAttendee(sessionId, userId));
}
