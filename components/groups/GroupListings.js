import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import EventCard from '../events/EventCard';
import CollapsedList from '../listings/CollapsedList';
import SessionCard from '../sessions/SessionCard';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

function EmptyListingsCard(rowProps) {
  return (
    <Card>
      <ListRow iconColor={colors.muted} {...rowProps} />
    </Card>
  );
}

/** The group's upcoming sessions and events. Only organisers see an empty events section. */
export default function GroupListings({ group }) {
  const navigation = useNavigation();
  const { sessions, events, canHostSessions, canPostEvents } = group;
  const createEventAction = {
    label: 'Create an event',
    onPress: () => navigation.push('CreateEvent', { organiserKind: 'group', organiserId: group.id }),
  };

  return (
    <>
      <Section title="Upcoming sessions">
        <CollapsedList items={sessions} renderItem={(session) => <SessionCard key={session.id} session={session} />} />
        {sessions.length === 0 && (
          <EmptyListingsCard
            icon="calendar-blank"
            title="No sessions planned"
            subtitle={canHostSessions ? 'Post one and it shows up here.' : 'Members can post their games here.'}
          />
        )}
      </Section>
      {(events.length > 0 || canPostEvents) && (
        <Section title="Upcoming events" action={canPostEvents && createEventAction}>
          <CollapsedList items={events} renderItem={(event) => <EventCard key={event.id} event={event} />} />
          {events.length === 0 && (
            <EmptyListingsCard icon="trophy" title="No events yet" subtitle="Run a tournament or an open day." />
          )}
        </Section>
      )}
    </>
  );
}
