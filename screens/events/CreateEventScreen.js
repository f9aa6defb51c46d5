import EventForm from '../../components/events/EventForm';
import { getOrganiserValues } from '../../components/events/OrganiserField';
import { getDefaultTimeRange } from '../../components/form/TimeRangeFields';
import QueryScreen from '../../components/layout/QueryScreen';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import { useCreateEvent } from '../../hooks/events/eventMutations';
import useCommunities from '../../hooks/groups/useCommunities';
import useNow from '../../hooks/useNow';

const TITLE = 'Create event';
const DEFAULT_VALUES = { title: '', kind: 'event', gameName: '', gameType: null, entryCap: null, description: '' };

export default function CreateEventScreen({ navigation, route }) {
  const communitiesQuery = useCommunities();
  const createEvent = useCreateEvent();
  const now = useNow();

  function renderForm(organisers) {
    const organiser = organisers.find(({ organiserId }) => organiserId === route.params?.organiserId) ?? organisers[0];
    return (
      <EventForm
        // A cached list can lack the requested organiser, so the form restarts when it arrives.
        key={organiser.organiserId}
        title={TITLE}
        submitLabel="Publish event"
        organisers={organisers}
        defaultValues={{ ...DEFAULT_VALUES, ...getDefaultTimeRange(now), ...getOrganiserValues(organiser) }}
        mutation={createEvent}
        onSaved={(event) => navigation.replace('EventDetail', { eventId: event.id })}
      />
    );
  }

  const noOrganiserState = (
    <Screen title={TITLE}>
      <EmptyState
        icon="trophy"
        title="Events come from stores and groups"
        message="Start a group to post events and competitions. For a single game, host a session."
        action={{ label: 'Create a group', onPress: () => navigation.replace('CreateGroup') }}
        secondaryAction={{ label: 'Host a session', onPress: () => navigation.replace('HostSession') }}
      />
    </Screen>
  );

  return (
    <QueryScreen query={communitiesQuery} title={TITLE}>
      {({ eventOrganisers }) => (eventOrganisers.length > 0 ? renderForm(eventOrganisers) : noOrganiserState)}
    </QueryScreen>
  );
}
