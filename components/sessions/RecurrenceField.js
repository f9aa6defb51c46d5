import { MAX_INTERVAL_WEEKS, MAX_OCCURRENCE_COUNT, MIN_OCCURRENCE_COUNT } from '@tablemoot/schemas/sessions';
import { useController, useWatch } from 'react-hook-form';
import { formatLocalDate } from '../../utils/timeFormats';
import { addWeeksToLocalTime } from '../../utils/weeklyTimes';
import ChipGroup from '../form/ChipGroup';
import Stepper from '../form/Stepper';
import SwitchRow from '../form/SwitchRow';
import { DEFAULT_RECURRENCE } from './sessionFormValues';
import { formatInterval } from './sessionLabels';

const INTERVAL_OPTIONS = Array.from({ length: MAX_INTERVAL_WEEKS }, (_, index) => ({
  value: index + 1,
  label: formatInterval(index + 1),
}));

function formatLastDate(startLocal, { intervalWeeks, occurrenceCount }) {
  return formatLocalDate(addWeeksToLocalTime(startLocal, intervalWeeks * (occurrenceCount - 1)));
}

/** Edits the form's `recurrence`, which is null for a single date. */
export default function RecurrenceField({ form }) {
  const { field } = useController({ control: form.control, name: 'recurrence' });
  const startLocal = useWatch({ control: form.control, name: 'startLocal' });
  const recurrence = field.value;

  return (
    <>
      <SwitchRow
        label="Repeat"
        description="Make it a regular game night"
        value={Boolean(recurrence)}
        onChange={(isRepeating) => field.onChange(isRepeating ? DEFAULT_RECURRENCE : null)}
      />
      {recurrence && (
        <>
          <ChipGroup
            label="How often"
            options={INTERVAL_OPTIONS}
            value={recurrence.intervalWeeks}
            onChange={(intervalWeeks) => field.onChange({ ...recurrence, intervalWeeks })}
          />
          <Stepper
            label="Dates"
            description={`Until ${formatLastDate(startLocal, recurrence)}`}
            min={MIN_OCCURRENCE_COUNT}
            max={MAX_OCCURRENCE_COUNT}
            value={recurrence.occurrenceCount}
            onChange={(occurrenceCount) => field.onChange({ ...recurrence, occurrenceCount })}
          />
        </>
      )}
    </>
  );
}
