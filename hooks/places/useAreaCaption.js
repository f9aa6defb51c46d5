import { getDistanceKm } from '../../utils/distance';
import { formatDistance, joinParts } from '../../utils/text';
import useDeviceLocation from '../map/useDeviceLocation';

/** "Islington · 1.8 km away" for `{areaName, lat, lng}`, or the area alone when the device has no position. */
export default function useAreaCaption(place) {
  const position = useDeviceLocation().data?.position;
  return joinParts(place.areaName, position && `${formatDistance(getDistanceKm(position, place))} away`);
}
