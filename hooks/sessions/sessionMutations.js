import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import * as sessionsApi from '../../services/api/sessions';
import { showToast } from '../../state/toastStore';
import useSessionMutation from './useSessionMutation';

/** One `clientId` for the life of the form, so that a retry after a lost response creates no second session. */
export function useCreateSession() {
  const [clientId] = useState(randomUUID);
  return useSessionMutation((fields) => sessionsApi.createSession({ ...fields, clientId }));
}

export function useUpdateSession(sessionId) {
  return useSessionMutation((changes) => sessionsApi.updateSession(sessionId, changes));
}

export function useCancelSession(sessionId) {
  return useSessionMutation(() => sessionsApi.cancelSession(sessionId));
}

export function useJoinSession(sessionId) {
  return useSessionMutation(() => sessionsApi.joinSession(sessionId), {
    onSuccess: ({ viewerRsvp }) => showToast(viewerRsvp === 'going' ? 'You’re going' : 'Request sent to the host'),
  });
}

export function useLeaveSession(sessionId) {
  return useSessionMutation(() => sessionsApi.leaveSession(sessionId));
}

export function useApproveAttendee(sessionId) {
  return useSessionMutation((userId) => sessionsApi.approveAttendee(sessionId, userId));
}

export function useRemoveAttendee(sessionId) {
  return useSessionMutation((userId) => sessionsApi.removeAttendee(sessionId, userId));
}
