import { MAX_PERIODS_PER_DAY, WEEKDAYS } from '@tablemoot/schemas/stores';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { colors, radii, sizes } from '../../styles/tokens';
import { addPeriod, isOvernight } from '../../utils/dayGroups';
import { WEEKDAY_NAMES } from '../../utils/openingHours';
import Field from '../form/Field';
import Button from '../ui/Button';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

function DayToggle({ day, isSelected, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={WEEKDAY_NAMES[day]}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Typography variant="captionStrong" color={isSelected ? colors.text : colors.muted} maxFontSizeMultiplier={1.3}>
        {WEEKDAY_NAMES[day].slice(0, 2)}
      </Typography>
    </Touchable>
  );
}

function describeOvernightPeriod([open, close]) {
  if (open === close) {
    return 'Open 24 hours';
  }
  return close === '00:00' ? 'Closes at midnight' : 'Closes after midnight';
}

function PeriodRow({ period, onChange, onRemove }) {
  const { DateTimeInput } = useDevice();
  const [open, close] = period;

  return (
    <Field hint={isOvernight(period) && describeOvernightPeriod(period)}>
      <Row gap="xs">
        <Row isWrapping style={styles.times}>
          <DateTimeInput mode="time" label="Opening time" value={open} onChange={(time) => onChange([time, close])} />
          <Typography color={colors.muted}>to</Typography>
          <DateTimeInput mode="time" label="Closing time" value={close} onChange={(time) => onChange([open, time])} />
        </Row>
        {onRemove && (
          <IconButton icon="close" label={`Remove ${open} to ${close}`} color={colors.muted} onPress={onRemove} />
        )}
      </Row>
    </Field>
  );
}

/** Edits one day group of utils/dayGroups.js. */
export default function DayGroupEditor({ label, group: { days, periods }, onToggleDay, onChangePeriods, onRemove }) {
  const replacePeriod = (periodIndex, newPeriod) =>
    onChangePeriods(periods.map((period, index) => (index === periodIndex ? newPeriod : period)));
  const removePeriod = (periodIndex) => onChangePeriods(periods.filter((period, index) => index !== periodIndex));

  return (
    <Column gap="sm" role="group" aria-label={label} style={styles.group}>
      <Field label={label} hint={days.length === 0 && 'Tap the days that have these hours.'} hintColor={colors.notice}>
        <Row gap="xs">
          {WEEKDAYS.map((day) => (
            <DayToggle key={day} day={day} isSelected={days.includes(day)} onPress={() => onToggleDay(day)} />
          ))}
        </Row>
      </Field>
      {periods.map((period, index) => (
        <PeriodRow
          key={index}
          period={period}
          onChange={(newPeriod) => replacePeriod(index, newPeriod)}
          onRemove={periods.length > 1 ? () => removePeriod(index) : undefined}
        />
      ))}
      <Row style={styles.links}>
        {periods.length < MAX_PERIODS_PER_DAY && (
          <Button
            variant="link"
            label="Split the day"
            onPress={() => onChangePeriods(addPeriod(periods))}
            style={styles.link}
          />
        )}
        {onRemove && <Button variant="link" label="Remove hours" onPress={onRemove} style={styles.link} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { borderBottomWidth: 1, borderColor: colors.raised },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  selectedDay: { borderStyle: 'solid', borderColor: colors.accent, backgroundColor: colors.selected },
  times: { flex: 1 },
  links: { justifyContent: 'space-between' },
  link: { paddingHorizontal: 0 },
});
