import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../context/DeviceContext';

// About 10 m, so that GPS jitter does not change the map's query.
const roundCoordinate = (coordinate) => Math.round(coordinate * 1e4) / 1e4;

async function readLocation(location) {
  const currentPermission = await location.getPermission();
  const permission = currentPermission.isUndetermined ? await location.requestPermission() : currentPermission;
  const position = permission.isGranted ? await location.getPosition() : null;
  return {
    permission,
    position: position && { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) },
  };
}

/** `data` is `{permission, position}`. It asks for the permission once, and reads again in each foreground. */
export default function useDeviceLocation() {
  const { location } = useDevice();
  return useQuery({
    queryKey: ['deviceLocation'],
    queryFn: () => readLocation(location),
    networkMode: 'always',
    // A return from the system settings must be noticed at once.
    refetchOnWindowFocus: 'always',
    staleTime: Infinity,
    meta: { isIndependent: true },
  });
}
