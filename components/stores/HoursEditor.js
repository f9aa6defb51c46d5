import { WEEKDAYS } from '@tablemoot/schemas/stores';
import { useState } from 'react';
import { colors } from '../../styles/tokens';
import { addDayGroup, buildHours, createDayGroups, listClosedDays, toggleDay } from '../../utils/dayGroups';
import { WEEKDAY_NAMES } from '../../utils/openingHours';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Typography from '../ui/Typography';
import DayGroupEditor from './DayGroupEditor';

function describeClosedDays(closedDays) {
  return closedDays.length === 0
    ? 'Open every day. Tap a day to close it.'
    : `Closed on ${closedDays.map((day) => WEEKDAY_NAMES[day]).join(', ')}`;
}

/** Edits a store's `hours` as groups of days that share their times, so a uniform week takes two inputs. */
export default function HoursEditor({ value, onChange }) {
  // The groups are state, since `value` cannot represent a group without days or two groups with equal periods.
  const [groups, setGroups] = useState(() => createDayGroups(value));

  function updateGroups(newGroups) {
    setGroups(newGroups);
    onChange(buildHours(newGroups));
  }

  const replacePeriods = (groupIndex, periods) =>
    updateGroups(groups.map((group, index) => (index === groupIndex ? { ...group, periods } : group)));
  const removeGroup = (groupIndex) => updateGroups(groups.filter((group, index) => index !== groupIndex));

  return (
    <Column gap="md">
      {groups.map((group, index) => (
        <DayGroupEditor
          key={index}
          label={index === 0 ? 'Usual hours' : 'Other hours'}
          group={group}
          onToggleDay={(day) => updateGroups(toggleDay(groups, index, day))}
          onChangePeriods={(periods) => replacePeriods(index, periods)}
          onRemove={groups.length > 1 ? () => removeGroup(index) : undefined}
        />
      ))}
      <Typography variant="caption" color={colors.secondary} aria-live="polite">
        {describeClosedDays(listClosedDays(groups))}
      </Typography>
      {groups.length < WEEKDAYS.length && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={groups.length === 0 ? 'Add opening hours' : 'Add different hours'}
          onPress={() => updateGroups(addDayGroup(groups))}
        />
      )}
    </Column>
  );
}
