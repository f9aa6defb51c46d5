import { useController, useWatch } from 'react-hook-form';
import Field from '../form/Field';
import AreaSelect from '../places/AreaSelect';

/** Edits the form's `homeLat`, `homeLng` and the display-only `homeAreaName`. */
export default function HomeAreaField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'homeLat' });
  const areaName = useWatch({ control: form.control, name: 'homeAreaName' });

  function selectArea({ name, lat, lng }) {
    form.setValue('homeAreaName', name);
    form.setValue('homeLng', lng, { shouldDirty: true });
    field.onChange(lat);
  }

  return (
    <Field
      label="Home area"
      hint="Your map starts here. We keep it only to about 1 km."
      errorMessage={fieldState.error?.message}
    >
      <AreaSelect label="Home area" areaName={areaName} hasError={fieldState.invalid} onSelect={selectArea} />
    </Field>
  );
}
