import { useQuery } from '@tanstack/react-query';
import { getOwnProfile } from '../../services/api/profile';

export const OWN_PROFILE_KEY = ['me'];

/** `data` is null before Profile Setup, and always loaded inside the main navigator. */
export default function useOwnProfile() {
  return useQuery({ queryKey: OWN_PROFILE_KEY, queryFn: getOwnProfile, meta: { isPersisted: true } });
}
