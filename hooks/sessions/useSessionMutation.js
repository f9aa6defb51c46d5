import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';
import { getSessionKey } from './useSession';

/** A mutation whose `mutationFn` resolves to a session's detail, which then shows without a refetch. */
export default function useSessionMutation(mutationFn, { onSuccess } = {}) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  return useMutation({
    mutationFn,
    onSuccess(session) {
      queryClient.setQueryData(getSessionKey(session.id), session);
      haptics.playCommit();
      onSuccess?.(session);
    },
  });
}
