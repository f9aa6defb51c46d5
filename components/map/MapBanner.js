import { useDevice } from '../../context/DeviceContext';
import useDeviceLocation from '../../hooks/map/useDeviceLocation';
import useIsOnline from '../../hooks/useIsOnline';
import Banner from '../ui/Banner';

/** The most pressing of: offline, server unreachable, no location. */
export default function MapBanner({ pinsQuery, isAroundUser }) {
  const { location, links } = useDevice();
  const locationQuery = useDeviceLocation();
  const isOnline = useIsOnline();

  async function enableLocation() {
    const { isGranted, canAskAgain } = locationQuery.data.permission;
    // With the permission granted and no position, location services are off for the whole phone.
    await (canAskAgain && !isGranted ? location.requestPermission() : links.openSettings());
    locationQuery.refetch();
  }

  if (!isOnline) {
    return <Banner icon="cloud-off-outline" message="You're offline. Showing saved pins." />;
  }
  if (pinsQuery.isUnreachable && pinsQuery.data) {
    const action = { label: 'Retry', onPress: () => pinsQuery.refetch() };
    return <Banner icon="cloud-off-outline" message="Can’t reach Tablemoot. Showing saved pins." action={action} />;
  }
  if (isAroundUser && locationQuery.data?.position === null) {
    const action = { label: 'Enable', onPress: enableLocation };
    return <Banner icon="crosshairs-off" message="Location is off. Showing your home area." action={action} />;
  }
  return null;
}
