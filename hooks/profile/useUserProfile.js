import { useQuery } from '@tanstack/react-query';
import { getUserProfile } from '../../services/api/users';

export const getUserProfileKey = (userId) => ['user', userId];

/** The public profile and record of any user, the viewer included. */
export default function useUserProfile(userId) {
  return useQuery({
    queryKey: getUserProfileKey(userId),
    queryFn: () => getUserProfile(userId),
    meta: { isPersisted: true },
  });
}
