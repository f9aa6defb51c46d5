import useOwnProfile from '../profile/useOwnProfile';
import useDeviceLocation from './useDeviceLocation';

/** `{lat, lng}` of the device, or of the home area while the device has no position. */
export default function useSearchCentre() {
  const { homeLat, homeLng } = useOwnProfile().data;
  return useDeviceLocation().data?.position ?? { lat: homeLat, lng: homeLng };
}
