import { useNavigation } from '@react-navigation/native';
import { MAX_RADIUS_KM } from '@tablemoot/schemas/map';
import { DEFAULT_MAP_FILTERS, updateMapFilters, useMapStore } from '../../state/mapStore';
import EmptyState from '../ui/EmptyState';

const WIDENING_FACTOR = 4;

function getWideningAction({ radiusKm, kinds, gameTypes, dates }) {
  if (kinds.length > 0 || gameTypes.length > 0 || dates.preset !== 'any') {
    return { label: 'Clear filters', onPress: () => updateMapFilters({ ...DEFAULT_MAP_FILTERS, radiusKm }) };
  }
  const widerRadiusKm = Math.min(MAX_RADIUS_KM, radiusKm * WIDENING_FACTOR);
  const action = {
    label: `Look within ${widerRadiusKm} km`,
    onPress: () => updateMapFilters({ radiusKm: widerRadiusKm }),
  };
  return widerRadiusKm > radiusKm ? action : null;
}

export default function NoPinsState() {
  const navigation = useNavigation();
  const filters = useMapStore((state) => state.filters);
  return (
    <EmptyState
      isCompact
      icon="map-search"
      title="No games here yet"
      action={getWideningAction(filters)}
      secondaryAction={{ label: 'Host the first one', onPress: () => navigation.navigate('HostSession') }}
    />
  );
}
