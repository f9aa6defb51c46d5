import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import { DATE_PRESET_OPTIONS, PIN_KIND_OPTIONS } from '../../constants/mapFilters';
import { useDevice } from '../../context/DeviceContext';
import useNow from '../../hooks/useNow';
import { DEFAULT_MAP_FILTERS } from '../../state/mapStore';
import { spacing } from '../../styles/tokens';
import ChipGroup from '../form/ChipGroup';
import Field from '../form/Field';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import RadiusSlider from './RadiusSlider';

function DateFilter({ dates, onChange }) {
  const { DateTimeInput } = useDevice();
  const now = useNow();
  const [fromDate, toDate] = [now, addDays(now, 14)].map((day) => lightFormat(day, 'yyyy-MM-dd'));

  return (
    <Field label="When">
      <ChipGroup
        label="When"
        options={DATE_PRESET_OPTIONS}
        value={dates.preset}
        onChange={(preset) => onChange({ fromDate, toDate, ...dates, preset })}
      />
      {dates.preset === 'custom' && (
        <Row isWrapping>
          <DateTimeInput
            mode="date"
            label="From"
            value={dates.fromDate}
            onChange={(date) => onChange({ ...dates, fromDate: date })}
          />
          <Typography>to</Typography>
          <DateTimeInput
            mode="date"
            label="To"
            value={dates.toDate}
            onChange={(date) => onChange({ ...dates, toDate: date })}
          />
        </Row>
      )}
    </Field>
  );
}

/** For a tall `Sheet`: the fields scroll above the buttons. */
export default function MapFilterForm({ initialFilters, onApply }) {
  const [filters, setFilters] = useState(initialFilters);
  const createSetter = (name) => (value) => setFilters((current) => ({ ...current, [name]: value }));

  return (
    <>
      <ScrollView contentContainerStyle={styles.fields}>
        <RadiusSlider value={filters.radiusKm} onChange={createSetter('radiusKm')} />
        <Field label="Show">
          <ChipGroup
            isMultiple
            label="Show"
            options={PIN_KIND_OPTIONS}
            value={filters.kinds}
            onChange={createSetter('kinds')}
          />
        </Field>
        <Field label="Game type">
          <ChipGroup
            isMultiple
            label="Game type"
            options={GAME_TYPE_OPTIONS}
            value={filters.gameTypes}
            onChange={createSetter('gameTypes')}
          />
        </Field>
        <DateFilter dates={filters.dates} onChange={createSetter('dates')} />
      </ScrollView>
      <Row>
        <Button variant="link" label="Clear filters" onPress={() => onApply(DEFAULT_MAP_FILTERS)} />
        <Button label="Show results" onPress={() => onApply(filters)} style={styles.apply} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  apply: { flex: 1 },
});
