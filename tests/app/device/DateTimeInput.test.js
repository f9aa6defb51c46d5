import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimeInput from '../../../device/DateTimeInput';

/** Resolves to the props of the native picker: inline on iOS, a dialog after a press on Android. */
async function openPicker(inputProps) {
  render(<DateTimeInput label="Start" {...inputProps} />);
  if (Platform.OS === 'ios') {
    return DateTimePicker.mock.lastCall[0];
  }
  await userEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('shows the wall-clock time whatever the zone of the device', async () => {
  const { value, timeZoneName } = await openPicker({ mode: 'time', value: '18:30' });

  expect([value.getUTCHours(), value.getUTCMinutes(), timeZoneName]).toEqual([18, 30, 'UTC']);
});

test('reports the picked date as a string', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker({ mode: 'date', value: '2027-06-10', onChange });

  onValueChange({}, new Date('2027-06-12T12:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-06-12');
});
