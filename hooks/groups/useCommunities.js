import { useQuery } from '@tanstack/react-query';
import { getCommunities } from '../../services/api/groups';

/** `data` is `{store, followedStores, groups, eventOrganisers}`. */
export default function useCommunities() {
  return useQuery({ queryKey: ['communities'], queryFn: getCommunities, meta: { isPersisted: true } });
}
