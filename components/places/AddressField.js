import { useState } from 'react';
import { useController } from 'react-hook-form';
import Field from '../form/Field';
import SelectField from '../form/SelectField';
import Sheet from '../ui/Sheet';
import PinEditor from './PinEditor';
import PlaceSearch from './PlaceSearch';

function AddressSteps({ initialValue, onConfirm }) {
  const [draft, setDraft] = useState(initialValue);

  function selectPlace({ street, name, lat, lng }) {
    setDraft({ address: [street, name].filter(Boolean).join(', '), lat, lng });
  }

  return draft ? (
    <PinEditor initialValue={draft} onConfirm={onConfirm} onSearchAgain={() => setDraft(null)} />
  ) : (
    <PlaceSearch placeholder="12 High Street, Leeds" onSelect={selectPlace} />
  );
}

/** Edits the form's `address`, `lat` and `lng`. */
export default function AddressField({ form, label = 'Address' }) {
  const { field, fieldState } = useController({ control: form.control, name: 'address' });
  const [isOpen, setIsOpen] = useState(false);

  function confirmPlace({ address, lat, lng }) {
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
    field.onChange(address);
    setIsOpen(false);
  }

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <SelectField
        label={label}
        icon="map-marker"
        text={field.value}
        placeholder="Search for the place"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isTall title="Choose the place" onClose={() => setIsOpen(false)}>
          <AddressSteps initialValue={field.value ? form.getValues() : null} onConfirm={confirmPlace} />
        </Sheet>
      )}
    </Field>
  );
}
