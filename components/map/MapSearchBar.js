import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { setMapArea, updateMapFilters, useMapStore } from '../../state/mapStore';
import { colors, radii, sizes, spacing, surfaces } from '../../styles/tokens';
import NotificationBell from '../notifications/NotificationBell';
import PlaceSearch from '../places/PlaceSearch';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import MapFilterForm from './MapFilterForm';

export default function MapSearchBar({ areaName }) {
  const { filters, area } = useMapStore();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function selectPlace({ name, lat, lng }) {
    closeSheet();
    setMapArea({ name, centre: { lat, lng } });
  }

  function applyFilters(newFilters) {
    closeSheet();
    updateMapFilters(newFilters);
  }

  return (
    <Row gap="md" style={styles.row}>
      <Row style={styles.bar}>
        <Touchable
          aria-label={`Search another place than ${areaName}`}
          onPress={() => setOpenSheet('place')}
          style={styles.search}
        >
          <Icon name="magnify" color={colors.secondary} />
          <Typography variant="bodyStrong" numberOfLines={1}>
            {areaName}
            {!area?.box && <Typography color={colors.muted}> · {filters.radiusKm} km</Typography>}
          </Typography>
        </Touchable>
        <IconButton icon="tune-variant" label="Filters" onPress={() => setOpenSheet('filters')} />
      </Row>
      <NotificationBell />
      {openSheet === 'place' && (
        <Sheet isTall title="Look somewhere else" onClose={closeSheet}>
          <PlaceSearch onSelect={selectPlace} />
        </Sheet>
      )}
      {openSheet === 'filters' && (
        <Sheet isTall title="Filters" onClose={closeSheet}>
          <MapFilterForm initialFilters={filters} onApply={applyFilters} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  bar: { ...surfaces.control, flex: 1, paddingLeft: 14, paddingRight: spacing.xs, borderRadius: radii.pill },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget + 2 },
});
