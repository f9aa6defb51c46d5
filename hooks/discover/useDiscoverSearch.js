import { searchDiscover } from '../../services/api/discover';
import useSearchCentre from '../map/useSearchCentre';
import usePagedQuery from '../usePagedQuery';

/** Without `q` it lists those within `radiusKm`. With `q` it searches worldwide, nearest first. */
export default function useDiscoverSearch({ kind, q, radiusKm }) {
  const { lat, lng } = useSearchCentre();
  const params = q ? { kind, lat, lng, q } : { kind, lat, lng, radiusKm };

  return usePagedQuery({
    queryKey: ['discover', kind, params],
    fetchPage: (cursor) => searchDiscover({ ...params, cursor }),
    // Keeps the rows while the text or radius changes, but never shows them under another kind's tab.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === kind && previousData?.pages[0].items.length > 0 ? previousData : undefined,
    meta: { isPersisted: !q },
  });
}
