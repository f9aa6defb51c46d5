import { useMutation, useQueryClient } from '@tanstack/react-query';
import { updateProfile } from '../../services/api/profile';
import { OWN_PROFILE_KEY } from '../profile/useOwnProfile';

/** Unlike a profile edit, a setting never queues offline, so that nobody wrongly believes that they are hidden. */
export default function useUpdateSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: (profile) => queryClient.setQueryData(OWN_PROFILE_KEY, profile),
  });
}
