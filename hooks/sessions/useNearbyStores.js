import { MAX_RADIUS_KM } from '@tablemoot/schemas/map';
import { useQuery } from '@tanstack/react-query';
import { searchMap } from '../../services/api/map';
import useSearchCentre from '../map/useSearchCentre';

/** `data.pins` holds the stores nearest to the user, nearest first. */
export default function useNearbyStores() {
  const centre = useSearchCentre();
  return useQuery({
    queryKey: ['nearbyStores', centre],
    queryFn: () => searchMap({ ...centre, radiusKm: MAX_RADIUS_KM, kinds: 'store' }),
  });
}
