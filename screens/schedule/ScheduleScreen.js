import NextSessionCard from '../../components/schedule/NextSessionCard';
import EventCard from '../../components/events/EventCard';
import TabScreen from '../../components/layout/TabScreen';
import SessionCard from '../../components/sessions/SessionCard';
import EmptyState from '../../components/ui/EmptyState';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import useSchedule from '../../hooks/schedule/useSchedule';
import useNow from '../../hooks/useNow';
import { countDaysUntilStart } from '../../utils/timeFormats';

function getHeading(listing, index, now) {
  if (index === 0) {
    return 'Next up';
  }
  return countDaysUntilStart(listing, now) < 7 ? 'This week' : 'Later';
}

export default function ScheduleScreen({ navigation }) {
  const scheduleQuery = useSchedule('upcoming');
  const now = useNow();

  return (
    <TabScreen title="Plans">
      <QueryList
        query={scheduleQuery}
        getRows={({ items }) => insertHeadings(items, (listing, index) => getHeading(listing, index, now))}
        renderRow={(session) =>
          session.kind === 'event' ? (
            <EventCard event={session} />
          ) : session === scheduleQuery.data.items[0] ? (
            <NextSessionCard session={session} />
          ) : (
            <SessionCard session={session} />
          )
        }
        emptyState={
          <EmptyState
            icon="calendar-star"
            title="Nothing planned yet"
            message="Join a game near you, or put one on the map yourself."
            action={{ label: 'Find a game', onPress: () => navigation.navigate('Map') }}
            secondaryAction={{ label: 'Host a session', onPress: () => navigation.navigate('HostSession') }}
          />
        }
      />
    </TabScreen>
  );
}
