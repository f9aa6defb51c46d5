import { MAX_ADDRESS_LENGTH } from '@tablemoot/schemas/common';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { colors, radii } from '../../styles/tokens';
import Field from '../form/Field';
import TextField from '../form/TextField';
import Button from '../ui/Button';
import Icon from '../ui/Icon';

const PIN_SIZE = 48;
const REGION_SPAN_DEGREES = 0.04;

/** The place data knows towns only, so the user types the street and moves the map under a fixed pin. */
export default function PinEditor({ initialValue, onConfirm, onSearchAgain }) {
  const { MapView } = useDevice();
  const [address, setAddress] = useState(initialValue.address);
  const [point, setPoint] = useState({ lat: initialValue.lat, lng: initialValue.lng });

  return (
    <>
      <Field label="Address" hint="Add the venue or street, then move the map to put the pin on it.">
        <TextField value={address} onChange={setAddress} label="Full address" maxLength={MAX_ADDRESS_LENGTH} />
      </Field>
      <View style={styles.map}>
        <MapView
          initialRegion={{ ...point, latDelta: REGION_SPAN_DEGREES, lngDelta: REGION_SPAN_DEGREES }}
          onRegionChange={({ lat, lng }) => setPoint({ lat, lng })}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} color={colors.notice} />
        </View>
      </View>
      <Button label="Confirm place" isDisabled={!address.trim()} onPress={() => onConfirm({ address, ...point })} />
      <Button variant="link" label="Search for another town" onPress={onSearchAgain} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card, overflow: 'hidden' },
  // The glyph's tip, not its middle, marks the map's centre.
  pin: { marginBottom: PIN_SIZE * 0.84, pointerEvents: 'none' },
});
