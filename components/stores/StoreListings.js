import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { colors } from '../../styles/tokens';
import EventCard from '../events/EventCard';
import SessionCard from '../sessions/SessionCard';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

const COLLAPSED_CARD_COUNT = 4;

function CollapsedList({ items, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_CARD_COUNT);
  return (
    <>
      {shownItems.map(renderItem)}
      {shownItems.length < items.length && (
        <Button variant="link" label={`Show all ${items.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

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
