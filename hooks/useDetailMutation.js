import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';

/** A mutation that resolves to an entity's detail. It is cached under `getKey(id)`, so it shows without a refetch. */
export default function useDetailMutation({ getKey, mutationFn, onSuccess }) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  return useMutation({
    mutationFn,
    onSuccess(detail) {
      queryClient.setQueryData(getKey(detail.id), detail);
      haptics.playCommit();
      onSuccess?.(detail);
    },
  });
}
