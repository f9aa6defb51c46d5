import { MAX_ADDRESS_LENGTH } from '@tablemoot/schemas/common';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import useLocatePlace from '../../hooks/places/useLocatePlace';
import usePlaceSearch from '../../hooks/places/usePlaceSearch';
import useDeniedPermissionToast from '../../hooks/useDeniedPermissionToast';
import { colors, spacing } from '../../styles/tokens';
import TextField from '../form/TextField';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import QueryBoundary from '../ui/QueryBoundary';
import Skeleton from '../ui/Skeleton';
import Typography from '../ui/Typography';

function PlaceResults({ places, onSelect }) {
  if (places.length === 0) {
    return (
      <EmptyState isCompact icon="map-search" title="No town by that name" message="Try the nearest larger town." />
    );
  }
  return places.map((place) => (
    <ListRow
      key={`${place.name} ${place.lat} ${place.lng}`}
      icon="map-marker"
      title={[place.street, place.name].filter(Boolean).join(', ')}
      subtitle={[place.region, place.country].filter(Boolean).join(', ')}
      onPress={() => onSelect(place)}
    />
  ));
}

/** Town autocomplete and "Use my location", for a tall `Sheet`. `onSelect` gets `{name, lat, lng, street?}`. */
export default function PlaceSearch({ placeholder = 'Town or city', onSelect }) {
  const [text, setText] = useState('');
  const placesQuery = usePlaceSearch(text);
  const locatePlace = useLocatePlace();
  const showDeniedToast = useDeniedPermissionToast();

  function handleLocated(place) {
    if (place) {
      onSelect(place);
    } else {
      showDeniedToast('Location is off. Search for your town instead.');
    }
  }

  return (
    <>
      <TextField
        value={text}
        onChange={setText}
        label="Search places"
        icon="magnify"
        placeholder={placeholder}
        maxLength={MAX_ADDRESS_LENGTH}
        autoFocus
        autoCorrect={false}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {text.trim() ? (
          <QueryBoundary query={placesQuery} isCompact skeleton={<Skeleton heights={[48, 48, 48]} isPadded={false} />}>
            {({ items }) => <PlaceResults places={items} onSelect={onSelect} />}
          </QueryBoundary>
        ) : (
          <ListRow
            icon="crosshairs-gps"
            iconColor={colors.info}
            title={locatePlace.isPending ? 'Finding you…' : 'Use my location'}
            onPress={() => locatePlace.mutate(undefined, { onSuccess: handleLocated })}
          />
        )}
        <Typography variant="caption" color={colors.muted} align="center">
          Place data from GeoNames (CC BY 4.0)
        </Typography>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
});
