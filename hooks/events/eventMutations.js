import * as eventsApi from '../../services/api/events';
import { showToast } from '../../state/toastStore';
import useClientId from '../useClientId';
import useDetailMutation from '../useDetailMutation';
import { getEventKey } from './useEvent';

function useEventMutation(mutationFn, onSuccess) {
  return useDetailMutation({ getKey: getEventKey, mutationFn, onSuccess });
}

function announceRegistration({ viewerRegistration }) {
  showToast(viewerRegistration === 'waitlisted' ? 'We’ll tell you if you get in' : 'You’re in. See you there!');
}

export function useCreateEvent() {
  const clientId = useClientId();
  return useEventMutation((fields) => eventsApi.createEvent({ ...fields, clientId }));
}

export function useUpdateEvent(eventId) {
  return useEventMutation((changes) => eventsApi.updateEvent(eventId, changes));
}

export function useCancelEvent(eventId) {
  return useEventMutation(() => eventsApi.cancelEvent(eventId));
}

export function useCreateRegistration(eventId) {
  return useEventMutation(() => eventsApi.createRegistration(eventId), announceRegistration);
}

export function useJoinEventWaitlist(eventId) {
  return useEventMutation(() => eventsApi.joinWaitlist(eventId), announceRegistration);
}

export function useDeleteRegistration(eventId) {
  return useEventMutation(() => eventsApi.deleteRegistration(eventId));
}

export function useRemoveEntrant(eventId) {
  return useEventMutation((userId) => eventsApi.removeEntrant(eventId, userId));
}
