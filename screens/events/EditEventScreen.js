import EventForm, { getEventFormValues } from '../../components/events/EventForm';
import QueryScreen from '../../components/layout/QueryScreen';
import { useUpdateEvent } from '../../hooks/events/eventMutations';
import useEvent from '../../hooks/events/useEvent';

export default function EditEventScreen({ navigation, route }) {
  const eventQuery = useEvent(route.params.eventId);
  const updateEvent = useUpdateEvent(route.params.eventId);

  return (
    <QueryScreen query={eventQuery} title="Edit event">
      {(event) => (
        <EventForm
          title="Edit event"
          submitLabel="Save changes"
          defaultValues={getEventFormValues(event)}
          mutation={updateEvent}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
