import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';

/** `sendChange(eventId, variables)` is a function of services/api/competitions.js. */
export default function useCompetitionMutation(eventId, sendChange, { onSuccess, ...options } = {}) {
  const { haptics } = useDevice();
  return useMutation({
    ...options,
    mutationFn: (variables) => sendChange(eventId, variables),
    onSuccess() {
      haptics.playCommit();
      onSuccess?.();
    },
  });
}
