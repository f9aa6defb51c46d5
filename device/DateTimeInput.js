import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import Chip from '../components/ui/Chip';
import { colors } from '../styles/tokens';
import { getDatePart, getTimePart, toEpochMs, toLocalTime } from '../utils/localTime';

/** Edits the date ("2027-06-10") or the time ("18:00") of a wall clock. `mode` is 'date' or 'time'. */
export default function DateTimeInput({ mode, value, onChange, label }) {
  const isDate = mode === 'date';
  const getPart = isDate ? getDatePart : getTimePart;
  const pickerProps = {
    mode,
    // In UTC, the device's daylight saving cannot shift the value.
    timeZoneName: 'UTC',
    value: new Date(toEpochMs(isDate ? `${value}T12:00` : `2000-01-01T${value}`)),
    onValueChange: (event, date) => onChange(getPart(toLocalTime(date.getTime()))),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant="dark"
        accentColor={colors.link}
        // The picker passes its props to the native view, which does not read aria-label.
        accessibilityLabel={label}
      />
    );
  }
  const text = isDate ? format(parseISO(value), 'EEE d MMM yyyy') : value;
  return (
    <Chip
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    />
  );
}
