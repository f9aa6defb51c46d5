import { getDistanceKm } from '../../utils/distance';
import { formatDistance, joinParts } from '../../utils/text';
import useDeviceLocation from '../map/useDeviceLocation';

const MIN_SHOWN_DISTANCE_KM = 0.1;

function describeDistance(distanceKm) {
  return distanceKm < MIN_SHOWN_DISTANCE_KM ? 'Right by you' : `${formatDistance(distanceKm)} away`;
}

/** "Islington · 1.8 km away" for `{areaName, lat, lng}`, or the area alone when the device has no position. */
export default function useAreaCaption(place) {
  const position = useDeviceLocation().data?.position;
  return joinParts(place.areaName, position && describeDistance(getDistanceKm(position, place)));
}
