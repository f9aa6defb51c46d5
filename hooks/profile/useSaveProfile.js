import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createProfile, updateProfile } from '../../services/api/profile';
import { OWN_PROFILE_KEY } from './useOwnProfile';

/** Creates the profile, or updates it when one exists. */
export default function useSaveProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields) => (queryClient.getQueryData(OWN_PROFILE_KEY) ? updateProfile(fields) : createProfile(fields)),
    onSuccess: (profile) => queryClient.setQueryData(OWN_PROFILE_KEY, profile),
  });
}
