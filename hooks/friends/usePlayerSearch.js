import { keepPreviousData } from '@tanstack/react-query';
import { searchDiscover } from '../../services/api/discover';
import useDebouncedValue from '../useDebouncedValue';
import usePagedQuery from '../usePagedQuery';

/** Players anywhere who match `text`, which must not be blank. */
export default function usePlayerSearch(text) {
  const searchText = useDebouncedValue(text.trim());
  return usePagedQuery({
    queryKey: ['playerSearch', searchText],
    fetchPage: (cursor) => searchDiscover({ kind: 'player', q: searchText, cursor }),
    placeholderData: keepPreviousData,
  });
}
