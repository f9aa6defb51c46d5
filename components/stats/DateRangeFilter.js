import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { spacing } from '../../styles/tokens';
import Field from '../form/Field';
import Column from '../ui/Column';
import Row from '../ui/Row';
import SegmentedControl from '../ui/SegmentedControl';

const PRESET_OPTIONS = [
  { value: 'last30Days', label: '30 days' },
  { value: 'thisYear', label: 'This year' },
  { value: 'allTime', label: 'All time' },
  { value: 'custom', label: 'Custom' },
];

/** Edits a `range` (see utils/statsRange.js). A date that crosses the other one moves it along. */
export default function DateRangeFilter({ range, onChange }) {
  const { DateTimeInput } = useDevice();
  const { fromDate, toDate } = range;
  const setFromDate = (date) => onChange({ ...range, fromDate: date, toDate: date > toDate ? date : toDate });
  const setToDate = (date) => onChange({ ...range, fromDate: date < fromDate ? date : fromDate, toDate: date });

  return (
    <Column gap="sm" style={styles.filter}>
      <SegmentedControl
        options={PRESET_OPTIONS}
        value={range.preset}
        onChange={(preset) => onChange({ ...range, preset })}
      />
      {range.preset === 'custom' && (
        <Row isWrapping>
          <Column style={styles.date}>
            <Field label="From">
              <DateTimeInput mode="date" label="From date" value={fromDate} onChange={setFromDate} />
            </Field>
          </Column>
          <Column style={styles.date}>
            <Field label="To">
              <DateTimeInput mode="date" label="To date" value={toDate} onChange={setToDate} />
            </Field>
          </Column>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  date: { flexGrow: 1 },
});
