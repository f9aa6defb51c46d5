import { useState } from 'react';
import SelectField from '../form/SelectField';
import Sheet from '../ui/Sheet';
import PlaceSearch from './PlaceSearch';

/** Picks a town. `onSelect` gets `{name, lat, lng}`. */
export default function AreaSelect({ label, areaName, hasError, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectPlace(place) {
    setIsOpen(false);
    onSelect(place);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="map-marker-radius"
        text={areaName}
        placeholder="Choose a town"
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isTall title={label} onClose={() => setIsOpen(false)}>
          <PlaceSearch onSelect={selectPlace} />
        </Sheet>
      )}
    </>
  );
}
