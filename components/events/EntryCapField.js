import { MAX_ENTRY_CAP } from '@tablemoot/schemas/events';
import ChipGroup from '../form/ChipGroup';
import TextField from '../form/TextField';

const PRESET_OPTIONS = [8, 16, 32].map((value) => ({ value, label: String(value) }));
const OPTIONS = [{ value: null, label: 'No limit' }, ...PRESET_OPTIONS];

function parseEntryCap(text) {
  const digits = text.replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

/** A `FormField` input for a number of entries, where null means no limit. */
export default function EntryCapField({ value, onChange, label, hasError }) {
  return (
    <>
      <ChipGroup label="Common limits" options={OPTIONS} value={value} onChange={onChange} />
      <TextField
        label={label}
        icon="account-multiple"
        placeholder="Or type a number"
        inputMode="numeric"
        maxLength={String(MAX_ENTRY_CAP).length}
        hasError={hasError}
        value={value?.toString()}
        onChange={(text) => onChange(parseEntryCap(text))}
      />
    </>
  );
}
