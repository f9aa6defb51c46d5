import { WEEKDAYS } from '@tablemoot/schemas/stores';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { describeOpenStatus, formatPeriods, getNextDay, WEEKDAY_NAMES } from '../../utils/openingHours';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

function WeekHours({ store: { hours, today, areaName } }) {
  return (
    <Card style={styles.week}>
      {WEEKDAYS.map((day) => {
        const textProps = day === today ? { variant: 'bodyStrong' } : { color: colors.secondary };
        return (
          <Row key={day} style={styles.day}>
            <Typography {...textProps}>{WEEKDAY_NAMES[day]}</Typography>
            <Typography {...textProps} align="right">
              {formatPeriods(hours[day], '\n')}
            </Typography>
          </Row>
        );
      })}
      <Typography variant="caption" color={colors.muted}>
        Local time in {areaName}
      </Typography>
    </Card>
  );
}

/** Whether the store is open now. It expands to the week's hours. */
export default function HoursRow({ store }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, detail } = describeOpenStatus(store);
  const color = store.isOpenNow ? colors.success : colors.danger;
  const tomorrowPeriods = store.hours[getNextDay(store.today)];

  return (
    <>
      <ListRow
        icon="clock-outline"
        iconColor={color}
        title={
          <>
            <Typography variant="bodyStrong" color={color}>
              {label}
            </Typography>{' '}
            {detail}
          </>
        }
        subtitle={tomorrowPeriods.length > 0 ? `Tomorrow ${formatPeriods(tomorrowPeriods)}` : 'Closed tomorrow'}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.muted} style={styles.chevron} />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <WeekHours store={store} />}
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm },
  day: { alignItems: 'flex-start', justifyContent: 'space-between' },
  // Aligns the chevron with the icon button of the row below.
  chevron: { marginHorizontal: spacing.md - 1 },
});
