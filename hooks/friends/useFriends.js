import { keepPreviousData } from '@tanstack/react-query';
import { listFriends } from '../../services/api/friends';
import useDebouncedValue from '../useDebouncedValue';
import usePagedQuery from '../usePagedQuery';

/** The friends whose name or handle matches `text`, and all open requests. */
export default function useFriends(text = '') {
  const searchText = useDebouncedValue(text.trim());
  return usePagedQuery({
    queryKey: ['friends', searchText],
    fetchPage: (cursor) => listFriends({ q: searchText, cursor }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: searchText === '' },
  });
}
