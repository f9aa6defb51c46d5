import EntrantRow from '../../components/events/EntrantRow';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import Skeleton from '../../components/ui/Skeleton';
import useEvent from '../../hooks/events/useEvent';
import useRegistrations from '../../hooks/events/useRegistrations';

const SKELETON_HEIGHTS = [48, 48, 48, 48, 48];

function getRows({ items }) {
  const rows = items.map((registration) => ({ ...registration, id: registration.user.id }));
  return insertHeadings(rows, ({ state }) => (state === 'waitlisted' ? 'Waitlist, in order' : 'Registered'));
}

export default function EventEntrantsScreen({ route }) {
  const { eventId } = route.params;
  const registrationsQuery = useRegistrations(eventId);
  const canRemove = useEvent(eventId).data?.canManageEntrants;

  return (
    <Screen title="Entrants">
      <QueryList
        query={registrationsQuery}
        getRows={getRows}
        renderRow={(registration) => <EntrantRow eventId={eventId} registration={registration} canRemove={canRemove} />}
        skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}
        emptyState={
          <EmptyState
            icon="account-multiple"
            title="No entrants to show"
            message="Players appear here as they register."
          />
        }
      />
    </Screen>
  );
}
