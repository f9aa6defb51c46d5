import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import useNow from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { getDatePart, getTimePart, toEpochMs, toLocalTime } from '../../utils/localTime';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import ChipGroup from './ChipGroup';
import Field from './Field';

const LAST_HOUR_FOR_TONIGHT = 17;

/** The next evening that is still a few hours away. */
export function getDefaultTimeRange(now) {
  const date = format(addDays(now, now.getHours() < LAST_HOUR_FOR_TONIGHT ? 0 : 1), 'yyyy-MM-dd');
  return { startLocal: `${date}T19:00`, endLocal: `${date}T22:00` };
}

function getDayOptions(now) {
  return Array.from({ length: 7 }, (_, dayOffset) => {
    const day = addDays(now, dayOffset);
    return { value: format(day, 'yyyy-MM-dd'), label: ['Today', 'Tomorrow'][dayOffset] ?? format(day, 'EEE d') };
  });
}

function LocalTimeRow({ label, value, onChange }) {
  const { DateTimeInput } = useDevice();
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <Row isWrapping>
      <Typography variant="bodyStrong" style={styles.label}>
        {label}
      </Typography>
      <Row>
        <DateTimeInput
          mode="date"
          label={`${label} date`}
          value={date}
          onChange={(newDate) => onChange(`${newDate}T${time}`)}
        />
        <DateTimeInput
          mode="time"
          label={`${label} time`}
          value={time}
          onChange={(newTime) => onChange(`${date}T${newTime}`)}
        />
      </Row>
    </Row>
  );
}

/** Edits the form's `startLocal` and `endLocal`. Moving the start keeps the duration. */
export default function TimeRangeFields({ form }) {
  const now = useNow();
  const start = useController({ control: form.control, name: 'startLocal' });
  const end = useController({ control: form.control, name: 'endLocal' });

  function moveStart(startLocal) {
    const durationMs = toEpochMs(end.field.value) - toEpochMs(start.field.value);
    start.field.onChange(startLocal);
    end.field.onChange(toLocalTime(toEpochMs(startLocal) + durationMs));
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.days}
        contentContainerStyle={styles.dayList}
      >
        <ChipGroup
          label="Day"
          options={getDayOptions(now)}
          value={getDatePart(start.field.value)}
          onChange={(date) => moveStart(`${date}T${getTimePart(start.field.value)}`)}
        />
      </ScrollView>
      <Field errorMessage={start.fieldState.error?.message}>
        <LocalTimeRow label="Start" value={start.field.value} onChange={moveStart} />
      </Field>
      <Field errorMessage={end.fieldState.error?.message} hint="Times are local to the venue.">
        <LocalTimeRow label="End" value={end.field.value} onChange={end.field.onChange} />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.lg },
  dayList: { paddingHorizontal: spacing.lg },
  label: { flexGrow: 1 },
});
