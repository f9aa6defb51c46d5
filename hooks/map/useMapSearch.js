import { useEffect, useState } from 'react';
import { resetMapStore, setMapArea, useMapStore } from '../../state/mapStore';
import { buildMapParams } from '../../utils/mapQuery';
import useOwnProfile from '../profile/useOwnProfile';
import useNow from '../useNow';
import useDeviceLocation from './useDeviceLocation';
import useMapPins from './useMapPins';
import useSearchCentre from './useSearchCentre';

const FOCUSED_PIN_COUNT = 20;
const MIN_FOCUS_RADIUS_KM = 2;

/** A radius that frames the nearest pins, so that neither a city's crowd nor a village's lone game is lost. */
function getFocusRadiusKm(pins, searchRadiusKm) {
  const distances = pins.map((pin) => pin.distanceKm).sort((first, second) => first - second);
  const lastDistanceKm = distances.slice(0, FOCUSED_PIN_COUNT).at(-1) ?? searchRadiusKm;
  return Math.max(MIN_FOCUS_RADIUS_KM, lastDistanceKm);
}

/** The Map tab's current search: its area, its pins, and the `focus` that `PinMap` should show. */
export default function useMapSearch() {
  const { filters, area } = useMapStore();
  const { homeAreaName } = useOwnProfile().data;
  const userPosition = useDeviceLocation().data?.position;
  const userCentre = useSearchCentre();
  const [recentreCount, setRecentreCount] = useState(0);
  const centre = area?.centre ?? userCentre;
  const pinsQuery = useMapPins(buildMapParams({ centre, box: area?.box, filters, now: useNow() }));
  const focusPins = pinsQuery.isCurrent ? pinsQuery.data.pins : [];

  // The next account must not inherit this one's search.
  useEffect(() => resetMapStore, []);

  // The camera follows a move of about 1 km, and never a searched box, which the user framed.
  const focusKey = [centre.lat.toFixed(2), centre.lng.toFixed(2), filters.radiusKm, recentreCount].join();
  const [framedKey, setFramedKey] = useState(null);
  if (pinsQuery.isCurrent && framedKey !== focusKey) {
    setFramedKey(focusKey);
  }

  return {
    pinsQuery,
    userPosition,
    isAroundUser: !area,
    areaName: area?.name ?? (userPosition ? 'Near you' : homeAreaName),
    focus: {
      key: area?.box ? null : `${focusKey},${framedKey === focusKey}`,
      centre,
      radiusKm: getFocusRadiusKm(focusPins, filters.radiusKm),
    },
    recentre() {
      setMapArea(null);
      setRecentreCount(recentreCount + 1);
    },
  };
}
