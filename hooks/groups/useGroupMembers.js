import { keepPreviousData } from '@tanstack/react-query';
import { getMembers } from '../../services/api/groups';
import useDebouncedValue from '../useDebouncedValue';
import useIsOnline from '../useIsOnline';
import usePagedQuery from '../usePagedQuery';

/** Requests, then organisers, then members. `state` ('requested' or 'active') and `searchText` narrow the list. */
export default function useGroupMembers(groupId, { state, searchText = '' }) {
  const isOnline = useIsOnline();
  const q = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['groupMembers', groupId, { state, q }],
    fetchPage: (cursor) => getMembers(groupId, { state, q, cursor }),
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { isPersisted: q === '' },
  });
}
