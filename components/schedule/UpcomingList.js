import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCurrentMatches } from '../../hooks/competitions/competitionQueries';
import usePendingResults from '../../hooks/results/usePendingResults';
import useSchedule from '../../hooks/schedule/useSchedule';
import useNow from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { countDaysUntilStart } from '../../utils/timeFormats';
import CurrentMatchCards from '../competitions/CurrentMatchCards';
import CollapsedList from '../listings/CollapsedList';
import PendingResultCard from '../results/PendingResultCard';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import QueryList, { insertHeadings } from '../ui/QueryList';
import NextSessionCard from './NextSessionCard';
import ScheduleCard from './ScheduleCard';

const COLLAPSED_PENDING_COUNT = 3;

function getHeading(listing, index, now) {
  if (index === 0) {
    return 'Next up';
  }
  return countDaysUntilStart(listing, now) < 7 ? 'This week' : 'Later';
}

function PendingActions({ sessions }) {
  const hasMatches = useCurrentMatches().data?.items.length > 0;
  return (
    <Column gap="sm" style={(hasMatches || sessions.length > 0) && styles.pendingActions}>
      <CurrentMatchCards />
      <CollapsedList
        items={sessions}
        collapsedCount={COLLAPSED_PENDING_COUNT}
        renderItem={(session) => <PendingResultCard key={session.id} session={session} />}
      />
    </Column>
  );
}

export default function UpcomingList() {
  const navigation = useNavigation();
  const now = useNow();
  const scheduleQuery = useSchedule('upcoming');
  const pendingQuery = usePendingResults();
  const refetch = () => Promise.all([scheduleQuery.refetch(), pendingQuery.refetch()]);

  function renderListing(listing) {
    const isNextSession =
      listing.kind === 'session' && listing.status !== 'cancelled' && listing === scheduleQuery.data.items[0];
    return isNextSession ? <NextSessionCard session={listing} /> : <ScheduleCard listing={listing} />;
  }

  return (
    <QueryList
      query={{ ...scheduleQuery, refetch }}
      header={<PendingActions sessions={pendingQuery.data?.items ?? []} />}
      getRows={({ items }) => insertHeadings(items, (listing, index) => getHeading(listing, index, now))}
      renderRow={renderListing}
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
  );
}

const styles = StyleSheet.create({
  pendingActions: { paddingBottom: spacing.sm },
});
