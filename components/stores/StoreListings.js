import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import EventCard from '../events/EventCard';
import CollapsedList from '../listings/CollapsedList';
import SessionCard from '../sessions/SessionCard';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

function NoEventsCard({ store }) {
  const visitorHint = store.isFollowing ? 'We’ll tell you when one is posted' : 'Follow to hear about the next one';
  return (
    <Card>
      <ListRow
        icon="calendar-star"
        iconColor={colors.link}
        title="No events yet"
        subtitle={store.isOwner ? 'Create one and your followers will be told' : visitorHint}
      />
    </Card>
  );
}

/** The store's upcoming events and the sessions that players host there. */
export default function StoreListings({ store }) {
  const navigation = useNavigation();
  return (
    <>
      <Section title="Upcoming events">
        {store.events.length === 0 && <NoEventsCard store={store} />}
        <CollapsedList items={store.events} renderItem={(event) => <EventCard key={event.id} event={event} />} />
      </Section>
      <Section title="Sessions here">
        <CollapsedList
          items={store.sessions}
          renderItem={(session) => <SessionCard key={session.id} session={session} />}
        />
        <Card>
          <ListRow
            icon="plus"
            title="Host a session here"
            subtitle="Pick a game and find players"
            onPress={() => navigation.push('HostSession', { storeId: store.id })}
          />
        </Card>
      </Section>
    </>
  );
}
