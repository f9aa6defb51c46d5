import { useQuery } from '@tanstack/react-query';
import { reportPosition } from '../../services/api/map';
import useOwnProfile from '../profile/useOwnProfile';
import useDeviceLocation from './useDeviceLocation';

/** Reports each position that the app reads in the foreground, unless sharing is off. As a query, it retries. */
export default function usePositionReporting() {
  const { locationSharing } = useOwnProfile().data;
  const { data, dataUpdatedAt } = useDeviceLocation();

  useQuery({
    queryKey: ['positionReport', locationSharing, dataUpdatedAt],
    queryFn: () => reportPosition(data.position).then(() => true),
    enabled: locationSharing !== 'off' && Boolean(data?.position),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isIndependent: true },
  });
}
