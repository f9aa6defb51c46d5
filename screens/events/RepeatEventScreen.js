import EventForm, { getEventFormValues } from '../../components/events/EventForm';
import QueryScreen from '../../components/layout/QueryScreen';
import { useCreateEvent } from '../../hooks/events/eventMutations';
import useEvent from '../../hooks/events/useEvent';
import useNow from '../../hooks/useNow';
import { getNextWeeklyTimeRange } from '../../utils/weeklyTimes';

const TITLE = 'Run it again';

export default function RepeatEventScreen({ navigation, route }) {
  const eventQuery = useEvent(route.params.eventId);
  const createEvent = useCreateEvent();
  const now = useNow();

  return (
    <QueryScreen query={eventQuery} title={TITLE}>
      {(event) => (
        <EventForm
          title={TITLE}
          submitLabel="Publish event"
          defaultValues={{ ...getEventFormValues(event), ...getNextWeeklyTimeRange(event, now) }}
          mutation={createEvent}
          onSaved={(newEvent) => navigation.replace('EventDetail', { eventId: newEvent.id })}
        />
      )}
    </QueryScreen>
  );
}
