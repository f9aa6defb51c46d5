import { searchDiscover } from '../../services/api/discover';
import useSearchCentre from '../map/useSearchCentre';
import useIsOnline from '../useIsOnline';
import usePagedQuery from '../usePagedQuery';

/** To about 1 km, so that GPS drift does not change the query key and miss the offline cache. */
const roundCoordinate = (degrees) => Number(degrees.toFixed(2));

/** Without `q` it lists those within `radiusKm`. With `q` it searches worldwide, nearest first. */
export default function useDiscoverSearch({ kind, q, radiusKm }) {
  const isOnline = useIsOnline();
  const { lat, lng } = useSearchCentre();
  const params = { kind, lat: roundCoordinate(lat), lng: roundCoordinate(lng), ...(q ? { q } : { radiusKm }) };

  // The previous rows stay while a new text or radius loads. Offline they would pass for its results.
  function getPlaceholderData(previousData, previousQuery) {
    const isSameKind = previousQuery?.queryKey[1].kind === kind;
    return isOnline && isSameKind && previousData?.pages[0].items.length > 0 ? previousData : undefined;
  }

  return usePagedQuery({
    queryKey: ['discover', params],
    fetchPage: (cursor) => searchDiscover({ ...params, cursor }),
    placeholderData: getPlaceholderData,
    meta: { isPersisted: !q },
  });
}
